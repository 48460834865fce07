export * from './progress';
export * from './routeLine';
export * from './scene';
