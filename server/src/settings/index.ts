export * from './hosts';
export * from './settings';
export * from './transport';
