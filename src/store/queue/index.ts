export * from './defineQueuedCall';
export { EMERGENCY_LANE, orderLane } from './kinds';
export { sendDueLanes, sendLane, sendQueue } from './lanes';
export * from './pings';
export * from './selectors';
