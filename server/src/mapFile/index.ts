export * from './keeper';
export * from './shelf';
