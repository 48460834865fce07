export * from './batched';
export * from './connection';
export * from './database';
export * from './faults';
export * from './migrate';
