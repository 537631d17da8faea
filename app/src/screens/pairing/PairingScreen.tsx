import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function PairingScreen(): ReactNode {
  return <Screen />;
}
