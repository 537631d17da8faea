import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function LogChoreScreen(): ReactNode {
  return <Screen />;
}
