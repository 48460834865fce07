export * from './BagLabel';
export * from './NextAction';
export * from './OrderDetail';
export * from './OrderGate';
export * from './QueueCard';
export * from './StopCard';
