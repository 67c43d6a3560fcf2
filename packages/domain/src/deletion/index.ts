export * from './api';
export * from './deadlines';
export * from './inventory';
export * from './kinds';
export * from './mentions';
export * from './words';
