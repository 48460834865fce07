export { Icon } from '../../../../web/shared/ui';
export * from './Action';
export * from './Choice';
export * from './Copyable';

export * from './LinkButton';
export * from './Switch';
export * from './Tabs';
