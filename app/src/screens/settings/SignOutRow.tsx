import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { useSession } from '@/context/SessionContext';
import { usePendingCount } from '@/hooks/useOutbox';

/** Signs out after a confirmation, which warns of writes that have not synced. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const pendingCount = usePendingCount();
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut() });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Row label={t('signOut.label')} trailing={null} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.label')}
        destructive={pendingCount > 0}
        loading={isPending}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {pendingCount > 0 && (
          <Banner message={t('consequences.pending', { count: pendingCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
