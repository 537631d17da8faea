import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { ChoreEditorScreen } from '@/screens/choreEditor/ChoreEditorScreen';

import { Stack } from './stack';

export type ChoreParamList = {
  ChoreEditor: { choreTypeId?: string } | undefined;
  Activity: undefined;
};

export const choreRoutes = (
  <Stack.Group>
    <Stack.Screen name="ChoreEditor" component={ChoreEditorScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
  </Stack.Group>
);
