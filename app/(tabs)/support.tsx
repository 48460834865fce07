export { TicketsScreen as default } from '@/src/components/support';
