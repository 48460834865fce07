import { useAppSelector } from '@/src/store';
import { useSyncTicketsQuery } from '@/src/store/api/supportApi';
import { selectTickets } from '@/src/store/support';

const NO_REDRAW = { selectFromResult: () => ({}) };

/** How many tickets hold a message that the rider has not read. */
export function useUnreadTickets(): number {
  // This is fetched again after every drop in the signal, so it asks for little.
  useSyncTicketsQuery({ only: 'news' }, NO_REDRAW);
  return useAppSelector(
    (state) => selectTickets(state)?.filter(({ unread }) => unread).length ?? 0,
  );
}
