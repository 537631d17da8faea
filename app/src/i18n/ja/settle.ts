import type { settle as english } from '../en/settle';

export const settle: typeof english = {};
