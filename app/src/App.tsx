import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorFallback } from '@/components/ErrorFallback';
import { ToastProvider } from '@/components/Toast';
import { ServicesContext } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { SessionProvider } from '@/context/SessionProvider';
import { useHouseholdCacheReset, useLocaleSync, useOutboxSync } from '@/hooks/useAccountSync';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { I18nProvider } from '@/i18n';
import { PendingLink } from '@/navigation/PendingLink';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useLiveUpdates } from '@/realtime/useLiveUpdates';
import type { Services } from '@/services/Services';
import { ThemeProvider, useAppFonts } from '@/theme';

// The first screen to render hides the splash screen.
void preventAutoHideAsync();

/** Keeps the phone and the server in step for as long as a user is signed in. */
function UserSync(): null {
  useOutboxSync();
  useHouseholdCacheReset();
  useLocaleSync();
  useLiveUpdates();
  usePushRegistration();
  return null;
}

function AppContent({ pendingLink }: { pendingLink: PendingLink }): ReactNode {
  const { userId } = useSession();
  return (
    <>
      {userId !== null && <UserSync />}
      <RootNavigator pendingLink={pendingLink} />
    </>
  );
}

/** The whole app. The entry point decides what it runs on by handing in `services`. */
export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  const [pendingLink] = useState(() => new PendingLink());
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={ErrorFallback}>
                <ServicesContext value={services}>
                  <SessionProvider>
                    {/* Inside the session, so that no toast or its action outlives its user. */}
                    <ToastProvider>
                      {areFontsReady && <AppContent pendingLink={pendingLink} />}
                    </ToastProvider>
                  </SessionProvider>
                </ServicesContext>
              </ErrorBoundary>
            </ThemeProvider>
          </I18nProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
