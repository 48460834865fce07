import type { TravelTime, Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import { changeFeed } from '../changeFeed';

/** Trips are grouped by predicted time into bands that double, from about 1 to about 70 minutes. */
const BANDS = [6, 7, 8, 9, 10, 11, 12];
const [FIRST_BAND, LAST_BAND] = [Math.min(...BANDS), Math.max(...BANDS)];
/** Within a band they are counted by time taken ÷ time predicted, in steps of 2%. */
const BIN_WIDTH = 0.02;
/** Trips that it takes to move a ratio half-way from what was assumed to what was seen. */
const DOUBT_TRIPS = 30;

/** Multiples of a predicted time. */
type Ratios = TravelTime;
type Histogram = [bin: number, trips: number][];

const SHARES: Ratios = { earliestS: 0.1, durationS: 0.5, latestS: 0.9 };
const UNLEARNED: Ratios = { earliestS: 0.8, durationS: 1, latestS: 1.5 };

export interface Outcome {
  predictedS: number;
  takenS: number;
}

function eachRatio(valueOf: (name: keyof Ratios) => number): Ratios {
  return {
    durationS: valueOf('durationS'),
    earliestS: valueOf('earliestS'),
    latestS: valueOf('latestS'),
  };
}

function bandOf(predictedS: number): number {
  return Math.min(Math.max(Math.log2(predictedS), FIRST_BAND), LAST_BAND);
}

function ratiosOf(histogram: Histogram, assumed: Ratios): Ratios {
  const bins = histogram.toSorted(([a], [b]) => a - b);
  const total = bins.reduce((sum, [, trips]) => sum + trips, 0);
  return eachRatio((name) => {
    let toPass = total * SHARES[name];
    const [bin = 0] = bins.find(([, trips]) => (toPass -= trips) <= 0) ?? [];
    return (
      (total * Math.exp(bin * BIN_WIDTH) + DOUBT_TRIPS * assumed[name]) / (total + DOUBT_TRIPS)
    );
  });
}

/** How whole trips turned out against their prediction, which corrects an ETA and gives its range. */
export class TripOutcomes {
  private readonly readChanges: () => Promise<
    { vehicle: Vehicle; band: number; bin: number; trips: number }[]
  >;
  private readonly counts = new Map<string, Map<number, number>>();
  private readonly ratios = new Map<Vehicle, Ratios[]>();

  constructor(sql: Sql) {
    this.readChanges = changeFeed(sql, 'trip_outcomes', 'vehicle, band, bin, trips');
  }

  async catchUp(): Promise<void> {
    const changes = await this.readChanges();
    for (const { vehicle, band, bin, trips } of changes) this.binsOf(vehicle, band).set(bin, trips);
    for (const vehicle of new Set(changes.map((change) => change.vehicle))) {
      const histograms = BANDS.map((band) => [...this.binsOf(vehicle, band)]);
      const overall = ratiosOf(histograms.flat(), UNLEARNED);
      this.ratios.set(
        vehicle,
        histograms.map((histogram) => ratiosOf(histogram, overall)),
      );
    }
  }

  travelTime(vehicle: Vehicle, predictedS: number): TravelTime {
    const position = bandOf(predictedS) - FIRST_BAND;
    const bands = this.ratios.get(vehicle) ?? [];
    const below = bands[Math.floor(position)] ?? UNLEARNED;
    const above = bands[Math.ceil(position)] ?? UNLEARNED;
    const between = position % 1;
    return eachRatio((name) =>
      Math.round(predictedS * (below[name] * (1 - between) + above[name] * between)),
    );
  }

  private binsOf(vehicle: Vehicle, band: number): Map<number, number> {
    const bins = this.counts.get(`${vehicle} ${band}`) ?? new Map<number, number>();
    this.counts.set(`${vehicle} ${band}`, bins);
    return bins;
  }
}

export async function addOutcomes(tx: Sql, vehicle: Vehicle, outcomes: Outcome[]): Promise<void> {
  await tx.run(
    `INSERT INTO trip_outcomes AS known (vehicle, band, bin, trips)
     SELECT $1, band, bin, count(*) FROM unnest($2::smallint[], $3::smallint[]) AS seen (band, bin)
      GROUP BY band, bin ORDER BY band, bin
     ON CONFLICT (vehicle, band, bin) DO UPDATE
        SET trips = faded(known.trips, known.updated_at) + excluded.trips, updated_at = now()`,
    [
      vehicle,
      outcomes.map(({ predictedS }) => Math.round(bandOf(predictedS))),
      outcomes.map(({ predictedS, takenS }) =>
        Math.round(Math.log(takenS / predictedS) / BIN_WIDTH),
      ),
    ],
  );
}
