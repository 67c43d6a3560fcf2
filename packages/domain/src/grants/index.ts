export * from './api';
export * from './counties';
export * from './months';
export * from './plan';
export * from './schemas';
export * from './shares';
export * from './status';
export * from './sums';
