import {
  type CaseFile,
  type Inbox,
  type InboxQuery,
  type InboxTicket,
  lastUnbrokenId,
  mergeMessages,
  type Message,
  type MessagePage,
} from '@pannier/domain';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { agentRequest } from './session';

export type InboxFilter = Omit<InboxQuery, 'after'>;

export const KEYS = {
  emergencies: ['emergencies'],
  inbox: ['inbox'],
  tickets: ['ticket'],
  ticket: (id: string): QueryKey => ['ticket', id],
  caseFile: (id: string): QueryKey => ['ticket', id, 'case'],
  messages: (id: string): QueryKey => ['ticket', id, 'messages'],
};

/** Apart from the list, so that no filter or failed search can silence an alert. */
export function useEmergencies(): InboxTicket[] {
  const { data = [] } = useQuery({
    queryKey: KEYS.emergencies,
    queryFn: async () => (await agentRequest<Inbox>('/agent/inbox?category=emergency')).emergencies,
  });
  return data;
}

export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<InfiniteData<Inbox>> {
  return useInfiniteQuery({
    queryKey: [...KEYS.inbox, filter],
    queryFn: ({ pageParam }) => {
      const given = Object.entries({ ...filter, after: pageParam }).filter(([, value]) => value);
      return agentRequest<Inbox>(`/agent/inbox?${new URLSearchParams(given)}`);
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
  });
}

export function useCaseFile(ticketId: string): UseQueryResult<CaseFile> {
  return useQuery({
    queryKey: KEYS.caseFile(ticketId),
    queryFn: () => agentRequest<CaseFile>(`/agent/tickets/${ticketId}`),
  });
}

/** Whatever is fetched or set for this query joins the messages already held. */
export function useMessages(ticketId: string): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: KEYS.messages(ticketId),
    queryFn: async ({ client, queryKey }) => {
      const fetched: Message[] = [];
      const heldUpTo = lastUnbrokenId(client.getQueryData(queryKey) ?? []);
      for (let more = true; more;) {
        const after = fetched.at(-1)?.id ?? heldUpTo;
        const page = await agentRequest<MessagePage>(
          `/tickets/${ticketId}/messages?after=${after}`,
        );
        fetched.push(...page.messages);
        more = page.more;
      }
      return fetched;
    },
    structuralSharing: (held = [], arrived) =>
      mergeMessages(held as Message[], arrived as Message[]),
  });
}
