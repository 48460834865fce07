import type { App } from '../http';

export function registerTraffic(_app: App): void {}
