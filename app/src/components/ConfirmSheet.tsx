import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'label' | 'title' | 'children'> {
  /** Says what will happen, and what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  /** Runs the action. The caller closes the sheet. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      onClose={onCancel}
      footer={
        <>
          {!!error && <Banner tone="error" message={error} />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="outline" onPress={() => onCancel()} />
        </>
      }
      {...props}
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
