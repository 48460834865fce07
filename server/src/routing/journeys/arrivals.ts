import { scheduleStops, SECOND_MS, type Visit } from '@pannier/domain';

import type { Itinerary } from './journey';

/** When an order reaches its door, with every earlier stop counted. */
export interface Arrival {
  orderId: string;
  etaS: number;
  etaAt: string;
  earliestAt: string;
  latestAt: string;
  /** This door is the rider's next stop. */
  isNext: boolean;
  /** The rider's next stop is another customer's door. */
  afterAnotherCustomer: boolean;
  /** The road from the rider to this door, when it is next and there is a route. */
  roadAhead?: Itinerary['roadAhead'];
}

export function instantIn(seconds: number, nowMs: number): string {
  return new Date(nowMs + Math.round(seconds) * SECOND_MS).toISOString();
}

export function visitsOf({ stops, legs }: Itinerary, nowMs: number): Visit[] {
  return scheduleStops(stops, (_before, stop) => legs[stops.indexOf(stop)]?.durationS ?? 0, nowMs);
}

export function arrivalsOf(itinerary: Itinerary, nowMs: number): Arrival[] {
  const visits = visitsOf(itinerary, nowMs);
  let [earlyByS, lateByS] = [0, 0];
  return itinerary.legs.flatMap((leg, index) => {
    const { stop, arrivalS } = visits[index] as Visit;
    const stayS = arrivalS - leg.durationS - (visits[index - 1]?.arrivalS ?? 0);
    // Rides and stays seldom all go wrong at once, so their doubts add as squares.
    earlyByS = Math.hypot(earlyByS, leg.durationS - leg.earliestS, stayS / 2);
    lateByS = Math.hypot(lateByS, leg.latestS - leg.durationS, stayS);
    if (stop.kind === 'pickup') return [];
    return {
      orderId: stop.orderId,
      etaS: Math.round(arrivalS),
      etaAt: instantIn(arrivalS, nowMs),
      earliestAt: instantIn(arrivalS - earlyByS, nowMs),
      latestAt: instantIn(arrivalS + lateByS, nowMs),
      isNext: index === 0,
      afterAnotherCustomer: index > 0 && itinerary.stops[0]?.kind === 'dropoff',
      roadAhead: index === 0 ? itinerary.roadAhead : undefined,
    };
  });
}
