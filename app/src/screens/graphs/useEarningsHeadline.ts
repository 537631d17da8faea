import { useTranslation } from 'react-i18next';

import type { EarningsPage } from '@/hooks/useGraphs';
import { useToday } from '@/hooks/useToday';

import { findBusiestBuckets } from './buckets';
import { useBucketLabels } from './useBucketLabels';

/** Returns a headline about the page's busiest bucket. It never compares the partners. */
export function useEarningsHeadline(page: EarningsPage | undefined): string {
  const { t } = useTranslation('graphs');
  const today = useToday();
  const getBucketLabels = useBucketLabels();
  if (!page) return t('headline.unknown');

  const { interval, buckets } = page;
  const busiestBuckets = findBusiestBuckets(buckets);
  const [bucket] = busiestBuckets;
  if (!bucket) return t(`headline.${interval}.empty`);
  if (busiestBuckets.length > 1) {
    return t(`headline.${interval}.tied`, { total: busiestBuckets.length });
  }
  if (bucket.start <= today && today <= bucket.end) return t(`headline.${interval}.current`);
  return t(`headline.${interval}.past`, { name: getBucketLabels(bucket, interval).name });
}
