import type { EarningsBucket, GraphInterval } from '@/api/generated/api.schemas';
import { useDateFormat } from '@/hooks/useDateFormat';

export interface BucketLabels {
  /** Under the bars: "S", "1/11", "Dec". */
  axis: string;
  /** For a headline: "Saturday", "Jan 11 – 17", "December". */
  name: string;
  /** Beside the exact values: "Sat, Jan 17", "Jan 11 – 17", "December 2026". */
  dates: string;
}

/** Returns a function that names a bucket of `interval` in the user's locale. */
export function useBucketLabels(): (
  bucket: EarningsBucket,
  interval: GraphInterval,
) => BucketLabels {
  const { formatDate, formatDateRange } = useDateFormat();

  return (bucket, interval) => {
    const { start } = bucket;
    switch (interval) {
      case 'day':
        return {
          axis: formatDate(start, 'narrowWeekday'),
          name: formatDate(start, 'weekday'),
          dates: formatDate(start, 'weekdayMonthDay'),
        };
      case 'week':
        return {
          axis: formatDate(start, 'numericMonthDay'),
          name: formatDateRange(bucket),
          dates: formatDateRange(bucket),
        };
      case 'month':
        return {
          axis: formatDate(start, 'shortMonth'),
          name: formatDate(start, 'month'),
          dates: formatDate(start, 'monthYear'),
        };
    }
  };
}
