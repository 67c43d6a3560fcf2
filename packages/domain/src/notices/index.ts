export * from './api';
export * from './catalogue';
export * from './wording';
