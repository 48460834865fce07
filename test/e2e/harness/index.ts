export { expect } from '@playwright/test';

export { backdate, inMinutes, PASSWORD } from '../../server/harness';
export * from './fixtures';
export * from './looks';
export type { Phone } from './phone';
export { DOOR, START, STORE, type TownWorld } from './townWorld';
