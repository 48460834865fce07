export * from './bus';
export * from './hub';
export * from './route';
export * from './worklist';
