export * from './connect';
export * from './gateways';
