export * from './batches';
export * from './count';
export type * from './engine';
export * from './json';
export * from './open';
export * from './paging';
export * from './precompiled';
export * from './search';
export type { Tables } from './tables';
