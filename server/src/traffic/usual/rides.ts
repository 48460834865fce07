import type { Vehicle } from '@pannier/domain';

import type { Engine } from '../../routing/engine/engine';
import type { Fix } from '../matching';
import { pingsBetween } from '../pings';
import { learnFromTrips } from './learning';

/** Learns from the ride that ended in this arrival, and began with the rider's step before it. */
export async function learnFromRide(engine: Engine, arrivalEventId: number): Promise<void> {
  const ride = await engine.db.first<{ vehicle: Vehicle; fixes: Fix[] }>(
    `SELECT vehicle_type AS vehicle,
            ${pingsBetween('riders.id', 'departure.corrected_at', 'arrival.corrected_at')} AS fixes
       FROM status_events arrival
       JOIN riders ON riders.id = arrival.rider_id,
            LATERAL (SELECT state, corrected_at FROM status_events
                      WHERE rider_id = arrival.rider_id
                        AND (corrected_at, id) < (arrival.corrected_at, arrival.id)
                      ORDER BY corrected_at DESC, id DESC LIMIT 1) departure
      WHERE arrival.id = $1 AND departure.state NOT IN ('at_store', 'near_customer')`,
    [arrivalEventId],
  );
  if (ride) await learnFromTrips(engine, [ride.fixes], ride.vehicle);
}
