export * from './builders';
export { createMemoryApi, type MemoryApi } from './createMemoryApi';
export * from './fixtures';
export { Created, type MemoryRequest, Refusal, type RouteName } from './routing';
export type { MemoryState } from './state';
