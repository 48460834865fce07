export { AddedMinutes } from './AddedMinutes';
export { describeStop, type StopWords } from './describeStop';
export { StopPlan } from './StopPlan';
export { useStopPlan } from './useStopPlan';
