import type { App } from '../http';

export function registerTiles(_app: App): void {}
