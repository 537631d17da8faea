import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useSaveSettings } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorToast';

interface SettingSwitchProps {
  setting: 'splitEnabled' | 'pushEnabled';
  savedValue: boolean;
  label: string;
  description?: string;
}

/** Saves one boolean setting. It flips at once, and flips back with a toast if the save fails. */
export function SettingSwitch({ setting, savedValue, ...props }: SettingSwitchProps): ReactNode {
  const showErrorToast = useErrorToast();
  const { mutate, isPending, variables } = useSaveSettings();
  return (
    <SwitchRow
      value={isPending ? variables.data[setting] === true : savedValue}
      onValueChange={(value) => {
        // Two requests in flight could be applied in either order.
        if (!isPending) mutate({ data: { [setting]: value } }, { onError: showErrorToast });
      }}
      {...props}
    />
  );
}
