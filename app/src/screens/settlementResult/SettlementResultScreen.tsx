import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function SettlementResultScreen(): ReactNode {
  return <Screen />;
}
