export * from './calendar';
export * from './earnings';
export * from './format';
export * from './history';
export * from './payout';
export * from './typedAmount';
