import { useWindowDimensions } from 'react-native';

const minTallWindowHeight = 700;

/** Whether a full-size mascot would push the screen's text or buttons out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < minTallWindowHeight;
}
