import type { chores as english } from '../en/chores';

export const chores: typeof english = {};
