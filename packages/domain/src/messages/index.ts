export * from './api';
export * from './participants';
export * from './schemas';
