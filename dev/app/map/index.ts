export * from './browserMap';
