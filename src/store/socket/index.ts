export { onSocketEvent, sendSocketEvent } from './events';
