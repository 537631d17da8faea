import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './types';

const scheme = 'evenkeep://';

/** Deep links. The tabs are always put beneath the linked screen, so that Back leads to Home. */
export const linking: LinkingOptions<RootParamList> = {
  prefixes: [scheme],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Chores: 'chores',
          Graphs: 'graphs',
          Settle: 'settle',
          Settings: 'settings',
        },
      },
      Join: 'join/:inviteCode?',
      EntryDetail: 'entries/:entryId',
      Activity: 'activity',
      History: 'settlements',
      SettlementDetail: 'settlements/:settlementId',
    },
  },
};

/** Returns the link that opens the Join screen with `inviteCode` filled in. */
export function createInviteLink(inviteCode: string): string {
  return `${scheme}join/${inviteCode}`;
}
