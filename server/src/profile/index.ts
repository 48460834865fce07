import type { App } from '../http';

export function registerProfile(_app: App): void {}
