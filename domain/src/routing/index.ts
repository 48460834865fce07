export * from './line';
export * from './plan';
export * from './route';
export * from './stopOrder';
export * from './straightLine';
