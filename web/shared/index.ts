export * from './renderPage';
export * from './request';
export { serverNow, useServerNow } from './serverClock';
export * from './ui';
export * from './useLiveSocket';
