import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ForgotPasswordScreen(): ReactNode {
  return <Screen />;
}
