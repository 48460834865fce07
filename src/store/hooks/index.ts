export * from './kept';
export * from './orders';
export * from './photos';
export * from './state';
export * from './store';
export * from './useAction';
