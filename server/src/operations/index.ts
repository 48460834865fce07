import type { App } from '../http';

export function registerOperations(_app: App): void {}
