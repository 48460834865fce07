export * from './runner';
export * from './schedule';
