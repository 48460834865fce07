export * from './NewTicketScreen';
export * from './ThreadScreen';
export * from './TicketsScreen';
export * from './useUnreadTickets';
