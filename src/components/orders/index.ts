export { BagLabel } from './BagLabel';
export { NextAction } from './NextAction';
export { OfferBar } from './OfferBar';
export { OrderDetail } from './OrderDetail';
export { OrderGate } from './OrderGate';
export { QueueCard } from './QueueCard';
export { StopCard } from './StopCard';
export { StopNotes } from './StopNotes';
