export const spacing = { xs: 4, sm: 8, md: 14, card: 16, screen: 20, lg: 28 } as const;

export const radii = {
  tile: 12,
  input: 14,
  button: 16,
  card: 18,
  hero: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, control: 52, icon: 20, iconStroke: 1.7 } as const;
