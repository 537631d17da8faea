import { EssentialCostsScreen } from '@/screens/essentialCosts/EssentialCostsScreen';
import { ScheduleScreen } from '@/screens/settings/ScheduleScreen';

import { Stack } from './stack';

export type SettingsParamList = {
  EssentialCosts: undefined;
  Schedule: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="EssentialCosts" component={EssentialCostsScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
  </Stack.Group>
);
