export * from './endpoint';
export * as fields from './fields';
export * from './limits';
export * from './paging';
export * from './roles';
