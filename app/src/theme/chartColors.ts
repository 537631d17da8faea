import type { ColorScheme } from './colors';

const slicePalettes = {
  light: { named: ['#6B3FD4', '#D65F3E', '#2F8566', '#B97F14', '#3B7CC4'], merged: '#917679' },
  dark: { named: ['#BFA6FF', '#FF9F7E', '#8CCBA6', '#EBC56A', '#8FBDF0'], merged: '#9C8B80' },
};

/** Returns the colour of the pie slice at `index`; null means the slice for all other chores. */
export function getSliceColor(scheme: ColorScheme, index: number | null): string {
  const { named, merged } = slicePalettes[scheme];
  return index === null ? merged : (named[index] ?? merged);
}
