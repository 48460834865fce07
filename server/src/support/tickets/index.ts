export * from './messages';
export * from './opening';
export * from './queries';
export * from './words';
