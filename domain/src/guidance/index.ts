export * from './progress';
export * from './routeLine';
export * from './scene';
export * from './tiles';
export * from './zoneOutline';
