import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { radii, spacing } from '@/theme';

interface ChartStateProps<Data> {
  query: UseQueryResult<Data>;
  /** The height of the loaded chart, which the other states keep. */
  height: number;
  children: (data: Data) => ReactNode;
}

/** A `QueryState` that fits inside a card, since the two charts load and fail separately. */
export function ChartState<Data>({ query, height, children }: ChartStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')}>
        <Skeleton height={height} radius={radii.tile} />
      </View>
    );
  }
  return (
    <View style={[styles.error, { minHeight: height }]}>
      <Text variant="caption" align="center">
        {getErrorMessage(query.error)}
      </Text>
      <Button
        label={t('retry')}
        variant="outline"
        size="compact"
        onPress={() => void query.refetch()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
