const accentTagPattern = /<\/?accent>/g;
const wordJoiner = '\u2060';

export interface TextSegment {
  text: string;
  isAccent: boolean;
}

/** Splits a translation such as `Time to <accent>even up</accent>.` at its accent tags. */
export function splitAccentSegments(translation: string): TextSegment[] {
  return translation
    .split(accentTagPattern)
    .map((text, index) => ({ text, isAccent: index % 2 === 1 }));
}

/** Returns a translation without its accent tags, for an accessibility label. */
export function removeAccentTags(translation: string): string {
  return translation.replace(accentTagPattern, '');
}

/** Breaks accent tags in an interpolated `value` with an invisible character, so they stay text. */
export function escapeAccentTags(value: string): string {
  return value.replace(accentTagPattern, (tag) => `<${wordJoiner}${tag.slice(1)}`);
}
