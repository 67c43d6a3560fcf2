export * from './api';
export * from './columns';
export * from './layout';
export * from './plan';
export * from './rows';
export type * from './sheet';
