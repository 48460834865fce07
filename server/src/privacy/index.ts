import type { App } from '../http';

export function registerPrivacy(_app: App): void {}
