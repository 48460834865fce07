export * from './AddedMinutes';
export * from './describeStop';
export * from './StopPlan';
export { useStopPlan } from './useStopPlan';
