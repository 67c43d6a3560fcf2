export * from './api';
export * from './audience';
export * from './excerpt';
export * from './next-step';
export * from './schemas';
export * from './silence';
export * from './words';
