import {
  decodeLine,
  distanceM,
  followRoute,
  legalSequences,
  type MovingPoint,
  type Point,
  RouteLine,
  travelHeading,
} from '@pannier/domain';

import type { PlanRequest } from '../engine/planning';
import { isSameStop, type StoredChoice } from './plan';
import type { Situation } from './rows';

const ABOUT_TO_SET_OFF_M = 150;

function lineAhead(
  choice: StoredChoice,
  position: MovingPoint & { at?: string },
): Point[] | undefined {
  const line = new RouteLine(decodeLine(choice.polyline));
  const { alongM, onRoute } = followRoute(line, position);
  if (onRoute) return line.slice(alongM);
  const chosenSince = position.at && Date.parse(position.at) < Date.parse(choice.chosenAt);
  const nearStart = distanceM(line.at(0), position) <= ABOUT_TO_SET_OFF_M;
  return chosenSince || nearStart ? line.points : undefined;
}

/** What to ask the engine, so that the rider's own choice of stop and route is kept. */
export function planRequestFor(
  { orders, vehicle }: Situation,
  position: MovingPoint,
  choice: StoredChoice | undefined,
): PlanRequest {
  const legal = legalSequences(orders);
  const asChosen = legal.filter(([first]) => choice && isSameStop(choice, first));
  const stop = asChosen[0]?.[0];
  const stands = stop && orders.every((order) => choice?.orderIds.includes(order.id));
  const points = stop && choice && lineAhead(choice, position);
  return {
    from: { lat: position.lat, lng: position.lng },
    heading: travelHeading(position) ?? undefined,
    vehicle,
    sequences: stands ? asChosen : legal,
    chosen: stop && points && { stop, points },
  };
}
