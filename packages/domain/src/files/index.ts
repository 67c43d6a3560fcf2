export * from './api';
export * from './url';
