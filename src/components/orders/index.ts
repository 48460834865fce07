export * from './BagLabel';
export * from './NextAction';
export * from './OfferBar';
export * from './OrderDetail';
export * from './OrderGate';
export * from './QueueCard';
export * from './StopCard';
export * from './StopNotes';
