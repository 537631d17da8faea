import { Platform, type TextStyle } from 'react-native';

import { fonts } from './fonts';

const displayFonts: unknown[] = [fonts.serif, fonts.serifItalic];

/** The serif's ascent plus its descent, in em. */
const naturalLineHeight = 1.3;

/**
 * Returns what iOS needs to draw `style` in the box that the other platforms give it. They centre
 * the glyphs in a line that is shorter than the font's own; iOS takes the whole difference from
 * the top, and clips accents and currency signs there.
 */
export function getLineBoxCorrection(
  { fontFamily, fontSize, lineHeight }: TextStyle,
  adjustsFontSizeToFit: boolean,
): TextStyle | undefined {
  if (Platform.OS !== 'ios' || !fontSize || !lineHeight) return undefined;
  const overflow = Math.round(fontSize * naturalLineHeight) - lineHeight;
  const marginVertical = -overflow / 2;

  // iOS does not shrink a line height, so a frame that rounds below it shrinks the text to 4 pt.
  if (adjustsFontSizeToFit) return { lineHeight: undefined, marginVertical };
  const isClipped = displayFonts.includes(fontFamily) && overflow > 0;
  return isClipped ? { paddingTop: overflow, marginVertical } : undefined;
}
