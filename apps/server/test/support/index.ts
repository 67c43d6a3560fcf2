export * from './client';
export * from './office';
export * from './server';
export * from './stand-in';
