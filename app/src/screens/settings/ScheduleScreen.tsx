import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ScheduleScreen(): ReactNode {
  return <Screen />;
}
