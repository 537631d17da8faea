import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** Says that content did not load, and offers Retry. */
export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      message={title ?? t('loadFailed.title')}
      description={message ?? t('loadFailed.message')}
      action={{ label: t('retry'), onPress: () => onRetry(), loading: isRetrying }}
    />
  );
}
