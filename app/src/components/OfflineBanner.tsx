import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '@/hooks/useHome';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingCount } from '@/hooks/useOutbox';

import { Banner } from './Banner';

/** Says that the screen shows cached data, while the phone is offline or the server is silent. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const count = usePendingCount();
  const { isRefetchError, error } = useHome();
  // After a reconnect, the `offline` error lingers until the refetch ends.
  const isUnreachable = isRefetchError && error.isTransient && error.code !== 'offline';
  if (isOnline && !isUnreachable) return null;

  const cause = isOnline ? 'unreachable' : 'offline';
  const message = count > 0 ? t(`${cause}Pending`, { count }) : t(cause);
  return <Banner icon={CloudOff} message={message} />;
}
