import { distanceM, type Point } from '../common/geo';
import { SECOND_MS } from '../common/time';
import type { Order } from '../orders/order';
import { isOnBoard } from '../orders/states';
import type { StopKind } from './plan';

/** The time allowed for parking and for handing bags over. */
const STAY_S: Record<StopKind, number> = { pickup: 180, dropoff: 120 };
const SAME_PLACE_M = 30;

export type PlannableOrder = Pick<
  Order,
  'id' | 'state' | 'dueAt' | 'storeLat' | 'storeLng' | 'dropLat' | 'dropLng'
>;

export interface Stop {
  orderId: string;
  kind: StopKind;
  point: Point;
  dueAt: string;
  /** The rider has said that they are there. */
  reached: boolean;
}

export interface Visit {
  stop: Stop;
  /** Seconds from setting off. */
  arrivalS: number;
  lateS: number;
}

/** Seconds of riding to a stop from the one before it, or from the rider when there is none. */
export type RideTime = (from: Stop | undefined, to: Stop) => number;

/** The stops that an order still needs, in sequence. */
export function stopsOf(order: PlannableOrder): Stop[] {
  const { id: orderId, dueAt, state } = order;
  const store = { lat: order.storeLat, lng: order.storeLng };
  const door = { lat: order.dropLat, lng: order.dropLng };
  const stops: Stop[] = [
    { orderId, dueAt, kind: 'pickup', point: store, reached: state === 'at_store' },
    { orderId, dueAt, kind: 'dropoff', point: door, reached: state === 'near_customer' },
  ];
  return isOnBoard(state) ? stops.slice(1) : stops;
}

function interleavings(queues: Stop[][]): Stop[][] {
  if (queues.every((queue) => queue.length === 0)) return [[]];
  return queues.flatMap(([first, ...rest], index) => {
    if (!first) return [];
    const left = queues.map((queue, other) => (other === index ? rest : queue));
    return interleavings(left).map((tail) => [first, ...tail]);
  });
}

/** Every sequence with each pick-up before its drop-off, starting where the rider already is. */
export function legalSequences(orders: readonly PlannableOrder[]): Stop[][] {
  const sequences = interleavings(orders.map(stopsOf));
  const fromHere = sequences.filter(([first]) => first?.reached);
  return fromHere.length > 0 ? fromHere : sequences;
}

/** When each stop of a sequence is reached. Stops at one place share one stay. */
export function scheduleStops(stops: readonly Stop[], rideS: RideTime, nowMs: number): Visit[] {
  let arrivalS = 0;
  return stops.map((stop, index) => {
    const before = stops[index - 1];
    const movesOn =
      before && (before.kind !== stop.kind || distanceM(before.point, stop.point) > SAME_PLACE_M);
    arrivalS += (movesOn ? STAY_S[before.kind] : 0) + rideS(before, stop);
    const dueInS = (Date.parse(stop.dueAt) - nowMs) / SECOND_MS;
    return { stop, arrivalS, lateS: stop.kind === 'dropoff' ? Math.max(0, arrivalS - dueInS) : 0 };
  });
}

function totalLateS(visits: readonly Visit[]): number {
  return visits.reduce((sum, visit) => sum + visit.lateS, 0);
}

export function totalTimeS(visits: readonly Visit[]): number {
  return visits.at(-1)?.arrivalS ?? 0;
}

/** Sorts the least lateness first, and then the least time. */
export function compareSchedules(a: readonly Visit[], b: readonly Visit[]): number {
  return totalLateS(a) - totalLateS(b) || totalTimeS(a) - totalTimeS(b);
}

export function bestSchedule(sequences: Stop[][], rideS: RideTime, nowMs: number): Visit[] {
  const schedules = sequences.map((stops) => scheduleStops(stops, rideS, nowMs));
  return schedules.sort(compareSchedules)[0] ?? [];
}
