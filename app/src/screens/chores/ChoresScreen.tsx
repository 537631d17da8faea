import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ChoresScreen(): ReactNode {
  return <Screen />;
}
