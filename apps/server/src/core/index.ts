export * from './context';
export * from './route';
export type { Services } from './services';
export type { Settings } from './settings';
