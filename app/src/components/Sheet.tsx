import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { removeAccentTags } from '@/i18n';

import { sheetAnimationDuration, SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet over everything, modal screens and other sheets included. Close it before
 * presenting a native picker or share sheet, or a sheet with a virtualised list, all of which iOS
 * would put beneath it.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { visible, title, scrollable = true, onClose } = props;
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    Keyboard.dismiss();
    if (visible) return undefined;
    const timer = setTimeout(() => setIsMounted(false), sheetAnimationDuration);
    return () => clearTimeout(timer);
  }, [isMounted, visible]);

  // A tapped push or a link can open another screen, which would appear beneath the sheet.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [navigation, visible, onClose],
  );

  if (!isMounted) return null;
  // UIKit drops a modal that is presented while another one is presented or dismissed, so iOS
  // gets a window overlay, which involves no view controller. A virtualised list still needs
  // `Modal`, the only container that detaches it from the scroll view around the sheet.
  if (Platform.OS === 'ios' && scrollable) {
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
