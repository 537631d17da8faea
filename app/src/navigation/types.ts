import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './authRoutes';
import type { ChoreParamList } from './choreRoutes';
import type { EntryParamList } from './entryRoutes';
import type { PairingParamList } from './pairingRoutes';
import type { SettingsParamList } from './settingsRoutes';
import type { SettlementParamList } from './settlementRoutes';

export type TabParamList = {
  Home: undefined;
  Chores: undefined;
  Graphs: undefined;
  Settle: { periodId?: string } | undefined;
  Settings: undefined;
};

export type RootParamList = AuthParamList &
  PairingParamList &
  EntryParamList &
  ChoreParamList &
  SettlementParamList &
  SettingsParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

type AppParamList = RootParamList;

// React Navigation reads the types of `useNavigation` from this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
