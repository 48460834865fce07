import type { App } from '../http';

export function registerPings(_app: App): void {}
