import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Household } from '@/api/generated/api.schemas';
import { IsPairedContext } from '@/components/Mascot';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useSession } from '@/context/SessionContext';
import { useAccount } from '@/hooks/useAccount';
import { radii, useTheme } from '@/theme';

import { authRoutes } from './authRoutes';
import { choreRoutes } from './choreRoutes';
import { entryRoutes } from './entryRoutes';
import { createLinking } from './linking';
import { membershipRoutes, pairingRoute } from './pairingRoutes';
import type { PendingLink } from './PendingLink';
import { settingsRoutes } from './settingsRoutes';
import { settlementRoutes } from './settlementRoutes';
import { navigationRef, Stack } from './stack';
import { StackHeader } from './StackHeader';
import { TabNavigator } from './TabNavigator';
import { useInviteAfterCreation } from './useInviteAfterCreation';
import { usePushNavigation } from './usePushNavigation';

/** Stands in for the navigator until a signed-in user's account is known. */
function AccountLoadingScreen(): ReactNode {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  const skeleton = (
    <>
      <Skeleton height={96} width="70%" />
      <Skeleton height={144} radius={radii.hero} />
      <Skeleton height={190} />
    </>
  );
  return (
    <Screen>
      <QueryState query={useAccount()} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function renderHouseholdRoutes({ splitEnabled }: Household): ReactNode {
  return (
    <>
      <Stack.Screen name="Tabs" options={{ headerShown: false }}>
        {() => <TabNavigator isSplitEnabled={splitEnabled} />}
      </Stack.Screen>
      {entryRoutes}
      {choreRoutes}
      {settlementRoutes}
      {settingsRoutes}
    </>
  );
}

/** Offers only the routes that the session allows, so a change of session moves the user. */
export function RootNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactNode {
  const isSignedIn = useSession().userId !== null;
  const account = useAccount().data;
  const household = account?.household;
  const [isReady, setIsReady] = useState(false);
  usePushNavigation(isReady && !!household);
  useInviteAfterCreation(isReady ? household : undefined);
  const canOpenLinks = account !== undefined;
  useEffect(
    () => (canOpenLinks ? undefined : pendingLink.startRecording()),
    [canOpenLinks, pendingLink],
  );
  const firstRouteName = household ? 'Tabs' : 'Pairing';
  const linking = useMemo(
    () => ({
      ...createLinking(firstRouteName),
      filter: () => canOpenLinks,
      getInitialURL: () => (canOpenLinks ? pendingLink.takeUrl() : null),
    }),
    [firstRouteName, canOpenLinks, pendingLink],
  );
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  if (isSignedIn && !account) return <AccountLoadingScreen />;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
        hideSplashScreen();
      }}
    >
      <IsPairedContext value={!isSignedIn || household?.members.length === 2}>
        <Stack.Navigator screenOptions={{ header: (props) => <StackHeader {...props} /> }}>
          {isSignedIn ? (
            // A change of household closes every open screen.
            <Stack.Group navigationKey={household?.id ?? 'none'}>
              {household ? renderHouseholdRoutes(household) : pairingRoute}
              {membershipRoutes}
            </Stack.Group>
          ) : (
            authRoutes
          )}
        </Stack.Navigator>
      </IsPairedContext>
    </NavigationContainer>
  );
}
