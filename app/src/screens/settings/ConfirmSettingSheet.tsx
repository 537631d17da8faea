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
  const saveMutation = useSaveSettings();
  return (
    <ConfirmSheet
      loading={saveMutation.isPending}
      error={saveMutation.isError ? getErrorMessage(saveMutation.error) : undefined}
      onConfirm={() => saveMutation.mutate({ data: settings }, { onSuccess: onClose })}
      onCancel={() => {
        saveMutation.reset();
        onClose();
      }}
      {...props}
    />
  );
}
