export * from './batched';
export * from './connection';
export * from './database';
export * from './faults';
export * from './migrate';
export type { Sql } from './sql';
export type { Transaction } from './transaction';
