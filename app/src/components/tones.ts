import type { ColorName } from '@/theme';

/** The text colour and background of the tinted primitives: badge, banner and prompt card. */
export const tones = {
  neutral: { color: 'textSecondary', tint: 'cardMuted' },
  primary: { color: 'primary', tint: 'primaryTint' },
  secondary: { color: 'secondary', tint: 'secondaryTint' },
  success: { color: 'success', tint: 'cardMuted' },
  warning: { color: 'warning', tint: 'warningTint' },
  error: { color: 'error', tint: 'secondaryTint' },
} satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;
