import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function GraphsScreen(): ReactNode {
  return <Screen />;
}
