export { NewTicketScreen } from './NewTicketScreen';
export { ThreadScreen } from './ThreadScreen';
export { TicketsScreen } from './TicketsScreen';
export { useUnreadTickets } from './useUnreadTickets';
