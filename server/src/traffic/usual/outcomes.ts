import type { TravelTime, Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import { changeFeed } from '../changeFeed';
import { groupsOfTrip, type Occasion } from './layers';
import type { UsualSpeeds } from './speeds';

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

export interface Prediction extends Occasion {
  /** The time of its roads and junctions. */
  predictedS: number;
}

export interface Outcome extends Prediction {
  takenS: number;
}

function eachRatio(valueOf: (name: keyof Ratios) => number): Ratios {
  return {
    durationS: valueOf('durationS'),
    earliestS: valueOf('earliestS'),
    latestS: valueOf('latestS'),
  };
}

function groupOf(vehicle: Vehicle, underWay: boolean): string {
  return `${vehicle} ${underWay}`;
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
    { vehicle: Vehicle; underWay: boolean; band: number; bin: number; trips: number }[]
  >;
  private readonly counts = new Map<string, Map<number, number>>();
  private readonly ratios = new Map<string, Ratios[]>();

  constructor(
    sql: Sql,
    private readonly usual: UsualSpeeds,
  ) {
    this.readChanges = changeFeed(sql, 'trip_outcomes', 'vehicle, under_way, band, bin, trips');
  }

  async catchUp(): Promise<void> {
    const changed = new Set<string>();
    for (const { vehicle, underWay, band, bin, trips } of await this.readChanges()) {
      const group = groupOf(vehicle, underWay);
      this.binsOf(group, band).set(bin, trips);
      changed.add(group);
    }
    for (const group of changed) {
      const histograms = BANDS.map((band) => [...this.binsOf(group, band)]);
      const overall = ratiosOf(histograms.flat(), UNLEARNED);
      this.ratios.set(
        group,
        histograms.map((histogram) => ratiosOf(histogram, overall)),
      );
    }
  }

  travelTime(vehicle: Vehicle, prediction: Prediction): TravelTime {
    const { predictedS, underWay } = prediction;
    const usualS = this.usualS(vehicle, prediction);
    const position = bandOf(predictedS) - FIRST_BAND;
    const bands = this.ratios.get(groupOf(vehicle, underWay)) ?? [];
    const below = bands[Math.floor(position)] ?? UNLEARNED;
    const above = bands[Math.ceil(position)] ?? UNLEARNED;
    const between = position % 1;
    return eachRatio((name) =>
      Math.round(usualS * (below[name] * (1 - between) + above[name] * between)),
    );
  }

  async add(tx: Sql, vehicle: Vehicle, outcomes: Outcome[]): Promise<void> {
    await tx.run(
      `INSERT INTO trip_outcomes AS known (vehicle, under_way, band, bin, trips)
     SELECT $1, under_way, band, bin, count(*)
       FROM unnest($2::boolean[], $3::smallint[], $4::smallint[]) AS seen (under_way, band, bin)
      GROUP BY under_way, band, bin ORDER BY under_way, band, bin
     ON CONFLICT (vehicle, under_way, band, bin) DO UPDATE
        SET trips = faded(known.trips, known.updated_on) + excluded.trips, updated_on = current_date`,
      [
        vehicle,
        outcomes.map(({ underWay }) => underWay),
        outcomes.map(({ predictedS }) => Math.round(bandOf(predictedS))),
        outcomes.map((outcome) =>
          Math.round(Math.log(outcome.takenS / this.usualS(vehicle, outcome)) / BIN_WIDTH),
        ),
      ],
    );
  }

  private usualS(vehicle: Vehicle, prediction: Prediction): number {
    return prediction.predictedS * this.usual.factorOf(groupsOfTrip(prediction), vehicle);
  }

  private binsOf(group: string, band: number): Map<number, number> {
    const bins = this.counts.get(`${group} ${band}`) ?? new Map<number, number>();
    this.counts.set(`${group} ${band}`, bins);
    return bins;
  }
}
