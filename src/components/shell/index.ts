export * from './GuardedStack';
export * from './RiderTabs';
