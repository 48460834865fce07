export * from './errors';
export * from './fields';
export * from './geo';
export * from './time';
export * from './words';
