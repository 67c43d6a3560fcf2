export * from './api';
export * from './org-number';
