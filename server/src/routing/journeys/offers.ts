import {
  blurPoint,
  bestSchedule,
  estimateRide,
  legalSequences,
  type OfferImpact,
  type PlannableOrder,
  type Point,
  type RideTime,
  type Stop,
  totalTimeS,
  type Visit,
} from '@pannier/domain';

import { batchedLookup, type Sql } from '../../database';
import type { Trip } from '../engine/search';
import type { EngineSupervisor } from '../supervisor';
import { visitsOf } from './arrivals';
import type { Itinerary } from './journey';
import { PLANNABLE_ORDER, type Situation } from './rows';

/** Offers beyond these, the ones that run out first, are weighed by straight lines. */
const MOST_ROUTED_OFFERS = 5;
/** An order that is late anyway is made later only by more than this. */
const NOTICEABLY_LATER_S = 60;

/**
 * Reads in batches, since one open offer makes all of a zone's busy riders ask. The door is blurred
 * as the offer shows it, so that added minutes give no address away.
 */
export function createOfferFinder(sql: Sql): (riderId: string) => Promise<PlannableOrder[]> {
  const read = batchedLookup('asking', (riderIds) =>
    sql.rows<{ asking: string; offers: PlannableOrder[] }>(
      `SELECT asking, to_json(ARRAY(
                SELECT ${PLANNABLE_ORDER} FROM orders
                 WHERE id IN (SELECT order_id FROM live_offers WHERE rider_id = asking)
                 ORDER BY offer_expires_at DESC
              )) AS offers
         FROM unnest($1::uuid[]) asking`,
      [riderIds],
    ),
  );
  return async (riderId) =>
    ((await read(riderId))?.offers ?? []).map((offer) => {
      const door = blurPoint({ lat: offer.dropLat, lng: offer.dropLng });
      return { ...offer, dropLat: door.lat, dropLng: door.lng };
    });
}

function impactOf(offer: PlannableOrder, before: Visit[], after: Visit[]): OfferImpact {
  const lateS = (visits: Visit[]): number =>
    Math.max(...visits.map((visit) => (visit.stop.orderId === offer.id ? 0 : visit.lateS)));
  const marginS = lateS(before) > 0 ? NOTICEABLY_LATER_S : 0;
  return {
    orderId: offer.id,
    addedMinutes: Math.max(1, Math.round((totalTimeS(after) - totalTimeS(before)) / 60)),
    makesLate: lateS(after) > lateS(before) + marginS,
  };
}

/** What each of a busy rider's offers would do to their itinerary. */
export async function weighOffers(
  engine: EngineSupervisor,
  offers: PlannableOrder[],
  { orders, vehicle }: Situation,
  from: Point,
  itinerary: Itinerary,
): Promise<OfferImpact[]> {
  const nowMs = Date.now();
  const tripTo = (before: Stop | undefined, stop: Stop): Trip => ({
    from: before?.point ?? from,
    to: stop.point,
    vehicle,
  });
  const tripsOf = (stops: Stop[]): Trip[] => stops.map((stop, nth) => tripTo(stops[nth - 1], stop));
  const keyOf = ({ from: a, to: b }: Trip): string => `${a.lat} ${a.lng} ${b.lat} ${b.lng}`;
  const knownS = new Map(
    tripsOf(itinerary.stops).map((trip, nth) => [keyOf(trip), itinerary.legs[nth]?.durationS]),
  );
  const rideS: RideTime = (before, stop) => {
    const trip = tripTo(before, stop);
    return knownS.get(keyOf(trip)) ?? estimateRide(trip.from, trip.to, vehicle).durationS;
  };

  const impacts: OfferImpact[] = [];
  for (const offer of offers) {
    const sequences = legalSequences([...orders, offer]);
    if (impacts.length < MOST_ROUTED_OFFERS) {
      const distinct = new Map(sequences.flatMap(tripsOf).map((trip) => [keyOf(trip), trip]));
      const unknown = [...distinct.values()].filter((trip) => !knownS.has(keyOf(trip)));
      const times = await engine.ask('roughTimes', unknown).catch((): number[] => []);
      unknown.forEach((trip, nth) => knownS.set(keyOf(trip), times[nth]));
    }
    const best = bestSchedule(sequences, rideS, nowMs);
    impacts.push(impactOf(offer, visitsOf(itinerary, nowMs), best));
  }
  return impacts;
}
