import type { App } from '../http';

export function registerSupport(_app: App): void {}
