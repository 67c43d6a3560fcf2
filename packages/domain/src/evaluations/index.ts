export * from './api';
export * from './areas';
export * from './content';
export * from './schedule';
export * from './schemas';
export * from './status';
