import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { removeAccentTags } from '@/i18n';

import { sheetAnimationDuration, SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet over everything, modal screens and other sheets included. Close it before
 * presenting a native picker or share sheet, which iOS would put beneath it.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { visible, title, onClose } = props;
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    Keyboard.dismiss();
    if (visible) return undefined;
    const timer = setTimeout(() => setIsMounted(false), sheetAnimationDuration);
    return () => clearTimeout(timer);
  }, [isMounted, visible]);

  if (!isMounted) return null;
  // UIKit drops a modal that is presented while another one is presented or dismissed, so iOS
  // gets a window overlay, which involves no view controller.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <SheetPanel {...props} />
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={removeAccentTags(title)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
