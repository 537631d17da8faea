import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/RequestError';
import { spacing } from '@/theme';

import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => unknown;
  };
  /** `Skeleton` blocks in the shape of the content. */
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data whenever it has any, and otherwise its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.data !== undefined) return children(query.data);
  if (hasErrorCode(query.error, 'offline')) {
    return (
      <ErrorState
        title={t('offline.title')}
        message={t('offline.message')}
        onRetry={query.refetch}
      />
    );
  }
  if (query.error) return <ErrorState onRetry={query.refetch} isRetrying={query.isFetching} />;
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
