import type { App } from '../http';

export async function registerPages(_app: App, _pagesDir: string): Promise<void> {}
