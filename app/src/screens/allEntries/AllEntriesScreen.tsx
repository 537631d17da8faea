import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function AllEntriesScreen(): ReactNode {
  return <Screen />;
}
