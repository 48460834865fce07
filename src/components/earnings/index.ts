export * from './EarningsScreen';
export * from './PagedList';
export * from './PayHelpButton';
export * from './Receipt';
