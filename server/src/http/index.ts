export * from './errors';
export * from './idempotency';
export * from './server';
