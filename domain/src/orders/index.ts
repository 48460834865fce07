export * from './masking';
export * from './order';
export * from './priority';
export * from './states';
export * from './steps';
