import type { Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import type { Piece } from '../../routing/engine/path';
import { changeFeed } from '../changeFeed';
import { type Layer, LAYERS, type Moment, placeOf } from './layers';

/** The map's times are for empty roads and green lights. This allows for a town. */
export const UNLEARNED_FACTOR: Record<Vehicle, number> = { bike: 1.1, motorbike: 1.2, car: 1.3 };

interface Tally {
  takenS: number;
  expectedS: number;
}

export type Tallies = Map<number, Tally>;

/** How long one vehicle took over one piece of road. */
export interface Passage {
  piece: Piece;
  moment: Moment;
  takenS: number;
}

const NOTHING: Tally = { takenS: 0, expectedS: 0 };

function factorOf({ doubtS }: Layer, known = NOTHING, added = NOTHING): number {
  return (known.takenS + added.takenS + doubtS) / (known.expectedS + added.expectedS + doubtS);
}

function unlearnedS(piece: Piece, vehicle: Vehicle): number {
  return (piece.lengthM / piece.speed) * UNLEARNED_FACTOR[vehicle];
}

/** How long roads usually take: the map's time, multiplied by one factor from each layer. */
export class UsualSpeeds {
  private readonly readChanges: () => Promise<(Tally & { vehicle: Vehicle; key: number })[]>;
  private readonly known: Record<Vehicle, Tallies> = {
    bike: new Map(),
    motorbike: new Map(),
    car: new Map(),
  };

  constructor(sql: Sql) {
    this.readChanges = changeFeed(sql, 'usual_speeds', 'vehicle, key, taken_s, expected_s');
  }

  async catchUp(): Promise<void> {
    for (const { vehicle, key, takenS, expectedS } of await this.readChanges()) {
      this.known[vehicle].set(key, { takenS, expectedS });
    }
  }

  secondsOn(piece: Piece, vehicle: Vehicle, moment: Moment): number {
    const place = placeOf(piece);
    let seconds = unlearnedS(piece, vehicle);
    for (const layer of LAYERS) {
      seconds *= factorOf(layer, this.known[vehicle].get(layer.keyOf(place, moment)));
    }
    return seconds;
  }

  /** What passages add. Each layer is held to what the ones before it expect once they have learned. */
  tally(passages: Passage[], vehicle: Vehicle): Tallies {
    const added: Tallies = new Map();
    const lessons = passages.map((passage) => ({
      passage,
      place: placeOf(passage.piece),
      key: 0,
      expectedS: unlearnedS(passage.piece, vehicle),
    }));
    for (const layer of LAYERS) {
      for (const lesson of lessons) {
        lesson.key = layer.keyOf(lesson.place, lesson.passage.moment);
        const { takenS, expectedS } = added.get(lesson.key) ?? NOTHING;
        added.set(lesson.key, {
          takenS: takenS + lesson.passage.takenS,
          expectedS: expectedS + lesson.expectedS,
        });
      }
      for (const lesson of lessons) {
        const { key } = lesson;
        lesson.expectedS *= factorOf(layer, this.known[vehicle].get(key), added.get(key));
      }
    }
    return added;
  }
}

/** Rows are written in the order of their keys, so that two writers cannot deadlock. */
export async function addTallies(tx: Sql, vehicle: Vehicle, tallies: Tallies): Promise<void> {
  const sums = [...tallies.values()];
  await tx.run(
    `INSERT INTO usual_speeds AS known (vehicle, key, taken_s, expected_s)
     SELECT $1, * FROM unnest($2::bigint[], $3::float8[], $4::float8[]) ORDER BY 2
     ON CONFLICT (vehicle, key) DO UPDATE
        SET taken_s = faded(known.taken_s, known.updated_at) + excluded.taken_s,
            expected_s = faded(known.expected_s, known.updated_at) + excluded.expected_s,
            updated_at = now()`,
    [vehicle, [...tallies.keys()], sums.map((sum) => sum.takenS), sums.map((sum) => sum.expectedS)],
  );
}
