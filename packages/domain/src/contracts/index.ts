export * from './api';
export * from './attention';
export * from './editing';
export * from './lifecycle';
export * from './schemas';
export * from './status';
export * from './terms';
