import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function JoinScreen(): ReactNode {
  return <Screen />;
}
