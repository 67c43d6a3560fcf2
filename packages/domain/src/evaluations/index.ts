export * from './api';
export * from './areas';
export * from './schedule';
export * from './schemas';
export * from './status';
