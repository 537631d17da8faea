import { useEffect, type ReactNode } from 'react';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** The error boundary's screen. Needs the safe area and keyboard providers above it. */
export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  // A crash during start-up would otherwise stay behind the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
