export * from './call';
export * from './events';
export * from './limits';
export * from './noticeWording';
export * from './tracking';
export * from './visibility';
