import type { App } from '../http';

export function registerRouting(_app: App): void {}
