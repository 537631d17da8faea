import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuard {
  /** The question. Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Goes back without asking, after a save or a delete. */
  goBackUnguarded: () => void;
}

/** Asks before the back button, a swipe or Android's back action discards unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardSheet: (
      <ConfirmSheet
        visible={blockedAction !== undefined}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        destructive
        onConfirm={() => {
          setBlockedAction(undefined);
          if (blockedAction) navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
    goBackUnguarded: () => {
      isLeaveAllowed.current = true;
      navigation.goBack();
    },
  };
}
