export { GuardedStack } from './GuardedStack';
export { RiderTabs } from './RiderTabs';
