import { normalizeNumberText } from './characters';

/** Reduces a typed or pasted invite or reset code to its letters and digits: "ｋ７m-4qx" is "K7M4QX". */
export function normalizeCode(text: string): string {
  return normalizeNumberText(text).replace(/[ -]/g, '').toUpperCase();
}
