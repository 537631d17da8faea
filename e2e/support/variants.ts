export const languages = ['en', 'ja'] as const;
export type Language = (typeof languages)[number];

/** A small, a common and a large phone. */
export const viewports = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
] as const;

/** One way of showing a screen. `name` reads like "dark-ja-320". */
export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  viewport: { width: number; height: number };
}

const allVariants: Variant[] = (['light', 'dark'] as const).flatMap((colorScheme) =>
  languages.flatMap((language) =>
    viewports.map((viewport) => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      colorScheme,
      language,
      viewport,
    })),
  ),
);

/** Reads "all", or a comma-separated list of variant names. */
export function parseVariants(names: string): Variant[] {
  if (names === 'all') return allVariants;
  return names.split(',').map((name) => {
    const variant = allVariants.find((candidate) => candidate.name === name.trim());
    if (!variant)
      throw new Error(`variant must be <light|dark>-<en|ja>-<320|390|430>, got "${name}"`);
    return variant;
  });
}
