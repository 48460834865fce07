export * from './colors';
export * from './corners';
export * from './motion';
export * from './space';
export * from './typeScale';
