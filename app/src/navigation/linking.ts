import type { LinkingOptions } from '@react-navigation/native';

import type { RootParamList } from './types';

const scheme = 'evenkeep://';

/** Returns the deep links. `initialRouteName` is put beneath the linked screen, for Back to reach. */
export function createLinking(initialRouteName: 'Tabs' | 'Pairing'): LinkingOptions<RootParamList> {
  return {
    prefixes: [scheme],
    config: {
      initialRouteName,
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
}

/** Returns the link that opens the Join screen with `inviteCode` filled in. */
export function createInviteLink(inviteCode: string): string {
  return `${scheme}join/${inviteCode}`;
}
