import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function SettlementDetailScreen(): ReactNode {
  return <Screen />;
}
