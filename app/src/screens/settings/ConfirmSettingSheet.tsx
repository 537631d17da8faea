import type { ReactNode } from 'react';

import type { SettingsRequest } from '@/api/generated/api.schemas';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSaveSettings } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ConfirmSettingSheetProps {
  visible: boolean;
  settings: SettingsRequest;
  title: string;
  message: string;
  confirmLabel: string;
  onClose: () => void;
}

/** Saves `settings` on confirmation. It stays open with the reason if the save fails. */
export function ConfirmSettingSheet({
  settings,
  onClose,
  ...props
}: ConfirmSettingSheetProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const save = useSaveSettings();
  return (
    <ConfirmSheet
      loading={save.isPending}
      error={save.isError ? getErrorMessage(save.error) : undefined}
      onConfirm={() => save.mutate({ data: settings }, { onSuccess: onClose })}
      onCancel={() => {
        save.reset();
        onClose();
      }}
      {...props}
    />
  );
}
