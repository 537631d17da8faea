import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function EssentialCostsScreen(): ReactNode {
  return <Screen />;
}
