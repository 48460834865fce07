export * from './announcements';
export * from './course';
export * from './progress';
export * from './routeLine';
export * from './scene';
export * from './straying';
export * from './tiles';
export * from './zoneOutline';
