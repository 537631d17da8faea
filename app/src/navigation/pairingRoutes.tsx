import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { JoinScreen } from '@/screens/pairing/JoinScreen';
import { PairingScreen } from '@/screens/pairing/PairingScreen';

import { Stack } from './stack';

export type PairingParamList = {
  Pairing: undefined;
  Join: { inviteCode?: string } | undefined;
  DeleteAccount: undefined;
};

/** The first screen of a user without a household. */
export const pairingRoute = (
  <Stack.Screen name="Pairing" component={PairingScreen} options={{ headerShown: false }} />
);

/** The screens that a user reaches with or without a household. */
export const membershipRoutes = (
  <Stack.Group>
    {/* A link with another code opens a new form. */}
    <Stack.Screen name="Join" component={JoinScreen} getId={({ params }) => params?.inviteCode} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
