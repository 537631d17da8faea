import type { ReactNode } from 'react';

import { Columns } from '@/components/Columns';
import { Skeleton } from '@/components/Skeleton';
import { radii, sizes } from '@/theme';

export function SettleSkeleton(): ReactNode {
  return (
    <>
      <Columns>
        <Skeleton height={72} radius={radii.input} />
        <Skeleton height={72} radius={radii.input} />
      </Columns>
      <Skeleton height={72} radius={radii.input} />
      <Skeleton height={116} radius={radii.hero} />
      <Skeleton height={196} />
      <Skeleton height={sizes.control} radius={radii.button} />
    </>
  );
}
