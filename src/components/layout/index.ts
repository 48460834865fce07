export * from './QueryView';
export * from './Screen';
export * from './TopBar';
export * from './useGoBack';
export * from './usePullToRefresh';
