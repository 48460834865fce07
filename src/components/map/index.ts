export { AppMap } from './AppMap';
export { ZoneMap } from './ZoneMap';
