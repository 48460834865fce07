export * from './handset';
export * from './state';
