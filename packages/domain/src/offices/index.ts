export * from './api';
export * from './trades';
