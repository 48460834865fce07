import {
  followRoute,
  type MapLine,
  type Point,
  type RoadAhead,
  RouteLine,
  SECOND_MS,
  type TrackingProgress,
} from '@pannier/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { request } from '../shared';
import { TRACKING_PATH } from './link';

const ASK_OFF_ROUTE_MS = 10 * SECOND_MS;

function remainder(road: RoadAhead | undefined, position: Point | null): MapLine[] {
  if (!position || !road?.points.length) return [];
  const line = new RouteLine(road.points);
  const { alongM, onRoute } = followRoute(line, position);
  return onRoute ? [{ id: 'road', kind: 'route', points: line.slice(alongM) }] : [];
}

/** The line from the rider to the door. It shortens here, so a ping costs no request. */
export function useRoadAhead({ position, roadId }: TrackingProgress): MapLine[] {
  const { data } = useQuery({
    queryKey: ['road', roadId],
    placeholderData: keepPreviousData,
    queryFn: () => request<RoadAhead>(`${TRACKING_PATH}/road`),
    enabled: roadId !== null,
    refetchInterval: ({ state }) =>
      remainder(state.data, position).length > 0 ? false : ASK_OFF_ROUTE_MS,
  });
  return useMemo(() => (roadId ? remainder(data, position) : []), [roadId, data, position]);
}
