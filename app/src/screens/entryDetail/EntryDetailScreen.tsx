import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function EntryDetailScreen(): ReactNode {
  return <Screen />;
}
