export * from './client';
export * from './database';
export * from './fixtures';
export * from './server';
export * from './world';
