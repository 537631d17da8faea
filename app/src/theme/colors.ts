export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#F7ECE8',
  card: '#FDF8F5',
  cardMuted: '#EFDCD5',
  text: '#2B1619',
  textSecondary: '#6A444A',
  /** Legible on `card` only. */
  placeholder: '#806A6D',
  border: '#2B16191A',
  primary: '#6B3FD4',
  primaryTint: '#E6DCFA',
  secondary: '#AD3D24',
  secondaryTint: '#FADCD0',
  success: '#2A6B52',
  error: '#B02F26',
  warning: '#855108',
  warningTint: '#F8E6C4',
  inverseCard: '#2B1619',
  inverseText: '#FDF8F5',
  inverseTextSecondary: '#CDB6B6',
  /** Decoration only, never text: a switch that is off, the mug of a missing partner. */
  inactive: '#C8A9A4',
  backdrop: '#1E101280',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#191513',
  card: '#251F1C',
  cardMuted: '#332A26',
  text: '#F5EDE6',
  textSecondary: '#BDAEA2',
  placeholder: '#968A80',
  border: '#F5EDE61F',
  primary: '#BFA6FF',
  primaryTint: '#362B52',
  secondary: '#FF9F7E',
  secondaryTint: '#4A2A20',
  success: '#9CC9A8',
  error: '#F5907F',
  warning: '#EBC56A',
  warningTint: '#40341A',
  inverseCard: '#F5EDE6',
  inverseText: '#191513',
  inverseTextSecondary: '#5E5048',
  inactive: '#66574F',
  backdrop: '#000000A6',
};

export const palettes: Record<ColorScheme, Colors> = { light, dark };

/** Returns the palette for content on an inverted card: its accents come from the other scheme. */
export function getInvertedColors(scheme: ColorScheme): Colors {
  const { inverseCard, inverseText, inverseTextSecondary } = palettes[scheme];
  return {
    ...palettes[scheme === 'light' ? 'dark' : 'light'],
    background: inverseCard,
    card: inverseCard,
    text: inverseText,
    textSecondary: inverseTextSecondary,
  };
}

interface MemberColorNames {
  color: ColorName;
  tint: ColorName;
}

/** Returns a member's colours, which are the same on both phones. A former member has no index. */
export function getMemberColorNames(memberIndex: number | null | undefined): MemberColorNames {
  if (memberIndex === 0) return { color: 'primary', tint: 'primaryTint' };
  if (memberIndex === 1) return { color: 'secondary', tint: 'secondaryTint' };
  return { color: 'textSecondary', tint: 'cardMuted' };
}
