export * from './api';
export * from './audience';
export * from './schemas';
export * from './silence';
export * from './words';
