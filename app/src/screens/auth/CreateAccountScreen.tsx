import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function CreateAccountScreen(): ReactNode {
  return <Screen />;
}
