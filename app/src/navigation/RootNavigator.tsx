import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '@/theme';

import { authRoutes } from './authRoutes';
import { choreRoutes } from './choreRoutes';
import { entryRoutes } from './entryRoutes';
import { linking } from './linking';
import { pairingRoutes } from './pairingRoutes';
import { settingsRoutes } from './settingsRoutes';
import { settlementRoutes } from './settlementRoutes';
import { navigationRef, Stack } from './stack';
import { StackHeader } from './StackHeader';
import { TabNavigator } from './TabNavigator';

interface RootNavigatorProps {
  isSignedIn: boolean;
  household: { splitEnabled: boolean } | null;
}

/** Offers only the routes that the session allows, so a change of session moves the user. */
export function RootNavigator({ isSignedIn, household }: RootNavigatorProps): ReactNode {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ header: (props) => <StackHeader {...props} /> }}>
        {!isSignedIn && authRoutes}
        {isSignedIn && household && (
          <>
            <Stack.Screen name="Tabs" options={{ headerShown: false }}>
              {() => <TabNavigator isSplitEnabled={household.splitEnabled} />}
            </Stack.Screen>
            {entryRoutes}
            {choreRoutes}
            {settlementRoutes}
            {settingsRoutes}
          </>
        )}
        {isSignedIn && pairingRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
