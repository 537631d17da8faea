import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ChoreEditorScreen(): ReactNode {
  return <Screen />;
}
