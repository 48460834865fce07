import { MAX_ACTIVE_ORDERS, type Point, type StopPlan, stopsOf } from '@pannier/domain';

import type { App } from '../http';
import { type Arrival, arrivalsOf, instantIn, visitsOf } from './journeys/arrivals';
import { createOfferFinder, weighOffers } from './journeys/offers';
import { JourneyTracker } from './journeys/tracker';
import type { EngineSupervisor } from './supervisor';

/** Routing, as the rest of the server sees it. */
export interface Directions extends Pick<EngineSupervisor, 'status' | 'ready' | 'ask'> {
  /**
   * One per active order, from the rider's last position. By straight line when routing is not up.
   * `meanwhile` gets those of the old route when a new one is slow in coming.
   */
  arrivalsOf: (riderId: string, meanwhile?: (old: Arrival[]) => void) => Promise<Arrival[]>;
  stopPlanOf: (riderId: string, from?: Point) => Promise<StopPlan>;
}

export function createDirections({ db, log }: App, engine: EngineSupervisor): Directions {
  const tracker = new JourneyTracker(db, engine, log);
  const offersOf = createOfferFinder(db.hot);

  async function stopPlanOf(riderId: string, given?: Point): Promise<StopPlan> {
    const rider = await tracker.find(riderId);
    const [soonestDue] = rider?.situation.orders.flatMap(stopsOf) ?? [];
    if (!rider || !soonestDue) return { stops: [], offers: [] };
    const { situation } = rider;
    const from = given ?? situation.position ?? soonestDue.point;
    const itinerary = await tracker.itineraryFrom(rider, from);
    const hasRoom = situation.orders.length < MAX_ACTIVE_ORDERS;
    const offers = hasRoom ? await offersOf(riderId) : [];
    const nowMs = Date.now();
    return {
      stops: visitsOf(itinerary, nowMs).map(({ stop, arrivalS, lateS }) => ({
        orderId: stop.orderId,
        kind: stop.kind,
        etaAt: instantIn(arrivalS, nowMs),
        lateS: Math.round(lateS),
      })),
      offers: await weighOffers(engine, offers, situation, from, itinerary),
    };
  }

  return {
    status: () => engine.status(),
    ready: () => engine.ready(),
    ask: (task, input) => engine.ask(task, input),
    stopPlanOf,
    async arrivalsOf(riderId, meanwhile) {
      const rider = await tracker.find(riderId);
      const position = rider?.situation.position;
      if (!position) return [];
      const itinerary = await tracker.itineraryFrom(rider, position, (old) =>
        meanwhile?.(arrivalsOf(old, Date.now())),
      );
      return arrivalsOf(itinerary, Date.now());
    },
  };
}
