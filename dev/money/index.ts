export * from './pastDeliveries';
export * from './payoutProvider';
export * from './seedHistory';
