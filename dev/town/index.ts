export { locate as townPoint } from './ground';
export type { Address, Places } from './places';
export { readPlaces } from './realPlaces';
export * from './town';
