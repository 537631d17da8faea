export { getSliceColor } from './chartColors';
export { getMemberColorNames, type ColorName, type Colors, type ColorScheme } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { fonts, useAppFonts } from './fonts';
export { getLineBoxCorrection } from './lineBox';
export { radii, sizes, spacing } from './metrics';
export {
  appearances,
  InvertedThemeProvider,
  ThemeProvider,
  useAppearancePreference,
  useTheme,
  type Appearance,
  type Theme,
} from './ThemeProvider';
export type { TextVariant } from './typography';
