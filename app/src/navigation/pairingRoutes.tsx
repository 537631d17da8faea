import { InviteScreen } from '@/screens/pairing/InviteScreen';
import { JoinScreen } from '@/screens/pairing/JoinScreen';
import { PairingScreen } from '@/screens/pairing/PairingScreen';

import { Stack } from './stack';

export type PairingParamList = {
  Pairing: undefined;
  Invite: undefined;
  Join: { inviteCode?: string } | undefined;
};

export const pairingRoutes = (
  <Stack.Group>
    <Stack.Screen name="Pairing" component={PairingScreen} options={{ headerShown: false }} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="Join" component={JoinScreen} />
  </Stack.Group>
);
