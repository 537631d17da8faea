import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function SettleScreen(): ReactNode {
  return <Screen />;
}
