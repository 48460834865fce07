export * from './emergency';
export * from './sending';
export * from './threads';
export * from './tickets';
