import {
  type CustomerEvent,
  SECOND_MS,
  type Tracking,
  type TrackingProgress,
} from '@pannier/domain';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { request, useLiveSocket } from '../shared';
import { TRACKING_PATH, trackingToken } from './link';

const POLL_WITHOUT_SOCKET_MS = 10 * SECOND_MS;
// A silent rider causes no events, yet the arrival time moves on.
const POLL_WITH_SOCKET_MS = 60 * SECOND_MS;

export const trackingQuery = queryOptions({
  queryKey: ['tracking'],
  queryFn: () => request<Tracking>(TRACKING_PATH),
});

interface LiveTracking {
  tracking: Tracking;
  connection: 'live' | 'polling' | 'lost';
}

/** Keeps a loaded order current: by socket, or by polling while that is down. */
export function useLiveTracking(fetched: Tracking): LiveTracking {
  const [progress, setProgress] = useState<TrackingProgress>();
  const client = useQueryClient();

  function follow(news: TrackingProgress): void {
    setProgress(news);
    // Marking the order as fresh puts off its next poll.
    const { queryKey } = trackingQuery;
    if (!client.getQueryState(queryKey)?.error) client.setQueryData(queryKey, (same) => same);
  }

  const { live } = useLiveSocket<CustomerEvent>(
    { trackingToken },
    {
      onEvent: (event) => {
        if (event.type === 'position') follow(event);
        if (event.type === 'ready' || event.type === 'order_update') void query.refetch();
      },
      onRefused: () => void query.refetch(),
    },
  );
  const query = useQuery({
    ...trackingQuery,
    refetchOnMount: false,
    refetchIntervalInBackground: true,
    refetchInterval: ({ state }) =>
      live && !state.error ? POLL_WITH_SOCKET_MS : POLL_WITHOUT_SOCKET_MS,
  });

  const newer = progress && progress.asOf > fetched.asOf;
  return {
    tracking: newer ? { ...fetched, ...progress } : fetched,
    connection: query.isError ? 'lost' : live ? 'live' : 'polling',
  };
}
