import { getInvertedColors, palettes } from './colors';

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listIllegibleTextColors(colors, background: string) {
  return ['text', 'textSecondary', 'primary', 'secondary', 'success', 'error', 'warning'].filter(
    (name) => calculateContrast(colors[name], background) < 4.5,
  );
}

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  it.each(['background', 'card', 'cardMuted', 'primaryTint', 'secondaryTint', 'warningTint'])(
    'gives every text colour a contrast of 4.5 on %s',
    (background) => {
      expect(listIllegibleTextColors(palettes[scheme], palettes[scheme][background])).toEqual([]);
    },
  );

  it('gives every text colour a contrast of 4.5 on the inverted card', () => {
    const colors = getInvertedColors(scheme);

    expect(listIllegibleTextColors(colors, colors.card)).toEqual([]);
  });
});

it.each(['light', 'dark'])('keeps a placeholder legible on a %s field', (scheme) => {
  const { placeholder, card } = palettes[scheme];

  expect(calculateContrast(placeholder, card)).toBeGreaterThanOrEqual(4.5);
});
