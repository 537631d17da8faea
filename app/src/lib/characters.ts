/** The zero of each script whose keypad types its own digits: full-width, Arabic, Persian, Indic, Thai. */
const zeroCodePoints = [0xff10, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

/** Replaces the digits of other scripts with 0–9. The text keeps its length. */
function convertDigitsToLatin(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = zeroCodePoints.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/**
 * Reduces the look-alike characters of a typed or pasted number to one form each. Unicode
 * normalization of the whole text is not used, because it would read "5²" as 52.
 */
export function normalizeNumberText(text: string): string {
  return convertDigitsToLatin(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[。\u066b]/g, '.')
    .replace(/[、\u060c\u066c]/g, ',')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[\u2010-\u2015\u2212ー]/g, '-')
    .replace(/\s/g, ' ')
    .trim();
}
