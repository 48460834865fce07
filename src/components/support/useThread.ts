import { lastUnbrokenId, type Message } from '@pannier/domain';
import { useEffect, useMemo } from 'react';

import type { QueryState } from '@/src/components/layout';
import { useAppDispatch, useAppSelector, useConnection, useKept } from '@/src/store';
import { useSyncThreadQuery } from '@/src/store/api/supportApi';
import {
  keptOutbox,
  keptThread,
  markThreadRead,
  selectTicket,
  sendOutbox,
  type UnsentMessage,
} from '@/src/store/support';

import { useFreshness } from './useFreshness';

export type ThreadLine = Message | UnsentMessage;

/** A thread with the rider's unsent messages at its end, marked as read while it is in view. */
export function useThread(ticketId: string): QueryState<ThreadLine[]> {
  const dispatch = useAppDispatch();
  const freshness = useFreshness();
  const sync = useSyncThreadQuery(ticketId, freshness);
  const { live } = useConnection();
  const [messages] = useKept(keptThread, ticketId);
  const [outbox] = useKept(keptOutbox);
  const unread = useAppSelector((state) => selectTicket(state, ticketId)?.unread);

  const inView = !freshness.skip;
  const heldUpTo = lastUnbrokenId(messages ?? []);
  const missedOne = sync.isSuccess && heldUpTo < (messages?.length ?? 0);
  const { refetch } = sync;

  useEffect(() => {
    if (inView && missedOne) void refetch();
  }, [inView, missedOne, heldUpTo, refetch]);

  useEffect(() => {
    if (inView && heldUpTo > 0) dispatch(markThreadRead(ticketId, heldUpTo));
  }, [dispatch, ticketId, inView, heldUpTo, unread, live]);

  useEffect(() => void dispatch(sendOutbox()), [dispatch]);

  const data = useMemo(() => {
    const unsent = outbox?.filter((each) => each.ticketId === ticketId) ?? [];
    return messages || unsent.length > 0 ? [...(messages ?? []), ...unsent] : undefined;
  }, [messages, outbox, ticketId]);
  return { ...sync, data };
}
