export * from './client';
export * from './commandLine';
export * from './database';
export * from './fixtures';
export * from './server';
export * from './world';
