export * from './client';
export * from './documents';
export * from './office';
export * from './pictures';
export * from './server';
export * from './stand-in';
