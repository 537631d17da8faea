import { ChangeEmailScreen } from '@/screens/account/ChangeEmailScreen';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { ExportScreen } from '@/screens/account/ExportScreen';
import { LeaveHouseholdScreen } from '@/screens/account/LeaveHouseholdScreen';
import { EssentialCostEditorScreen } from '@/screens/essentialCosts/EssentialCostEditorScreen';
import { EssentialCostsScreen } from '@/screens/essentialCosts/EssentialCostsScreen';
import { InviteScreen } from '@/screens/pairing/InviteScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { DisplayNameScreen } from '@/screens/settings/DisplayNameScreen';

import { Stack } from './stack';

export type SettingsParamList = {
  Invite: undefined;
  Schedule: undefined;
  EssentialCosts: undefined;
  EssentialCostEditor: { userId: string };
  DisplayName: undefined;
  Export: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  LeaveHousehold: undefined;
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Schedule" component={ScheduleScreen} />
    <Stack.Screen name="EssentialCosts" component={EssentialCostsScreen} />
    <Stack.Screen name="EssentialCostEditor" component={EssentialCostEditorScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="LeaveHousehold" component={LeaveHouseholdScreen} />
  </Stack.Group>
);
