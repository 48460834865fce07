import type { App } from '../http';

export function registerTracking(_app: App): void {}
