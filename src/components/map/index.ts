export * from './AppMap';
export * from './ZoneMap';
