import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EarningsBucket } from '@/api/generated/api.schemas';
import { Text } from '@/components/Text';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import type { EarningsPage } from '@/hooks/useGraphs';
import { useMembers } from '@/hooks/useMembers';
import { spacing } from '@/theme';

import { useBucketLabels } from './useBucketLabels';

interface BucketReadoutProps {
  page: EarningsPage;
  bucket: EarningsBucket | undefined;
}

/** The exact values of `bucket`, over its column. Screen readers get them from the column. */
export function BucketReadout({ page, bucket }: BucketReadoutProps): ReactNode {
  const { formatShortAmount } = useAmountFormat();
  const { getMember } = useMembers();
  const getBucketLabels = useBucketLabels();
  if (!bucket) return <View style={styles.line} />;

  // Sharing the free space by index follows the column, and can never push text past an edge.
  const index = page.buckets.indexOf(bucket);
  return (
    <View aria-hidden testID="bucket-readout" style={styles.line}>
      <View style={{ flexGrow: index }} />
      <View style={styles.values}>
        <Text variant="caption">{getBucketLabels(bucket, page.interval).dates}</Text>
        {bucket.earnings.map(({ userId, amount }) => (
          <Text key={userId} variant="ledger" color={getMember(userId).color}>
            {formatShortAmount(amount)}
          </Text>
        ))}
      </View>
      <View style={{ flexGrow: page.buckets.length - 1 - index }} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 21, paddingHorizontal: spacing.sm, flexDirection: 'row' },
  values: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
