import type { App } from '../http';

export function registerEarnings(_app: App): void {}
