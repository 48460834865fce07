export * from './openApp';
export * from './headless';
export * from '../../stand-ins/memoryServer';
