import type { Vehicle } from '@pannier/domain';

import type { Sql } from '../../database';
import type { Piece } from '../../routing/engine/path';
import { changeFeed } from '../changeFeed';
import { type Group, groupsOfRoad, type Moment } from './layers';

/** The map's times are for empty roads and green lights. This allows for a town. */
const UNLEARNED_FACTOR: Record<Vehicle, number> = { bike: 1.1, motorbike: 1.2, car: 1.3 };

interface Tally {
  takenS: number;
  expectedS: number;
}

export type Tallies = Map<number, Tally>;

/** How long a piece of road or a whole trip took, beside what all that is known would expect. */
export interface Observation extends Tally {
  groups: Group[];
  /** One that is off by more than this share of the expected time counts as if off by just that. */
  mostSurprise: number;
}

const NOTHING: Tally = { takenS: 0, expectedS: 0 };

function factorFrom({ doubtS }: Group, known = NOTHING, added = NOTHING): number {
  return (known.takenS + added.takenS + doubtS) / (known.expectedS + added.expectedS + doubtS);
}

/** How long roads and trips usually take, as one factor for each group that they belong to. */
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

  factorOf(groups: Group[], vehicle: Vehicle): number {
    const known = this.known[vehicle];
    return groups.reduce((product, group) => product * factorFrom(group, known.get(group.key)), 1);
  }

  /** How many times the map's time a piece of road takes. */
  factorOn(piece: Piece, vehicle: Vehicle, moment: Moment): number {
    return UNLEARNED_FACTOR[vehicle] * this.factorOf(groupsOfRoad(piece, moment), vehicle);
  }

  /** What observations add. Each group is held to what the others expect, so none learns the same. */
  tally(observations: Iterable<Observation>, vehicle: Vehicle): Tallies {
    const known = this.known[vehicle];
    const added: Tallies = new Map();
    for (const { groups, takenS, mostSurprise, ...observed } of observations) {
      let { expectedS } = observed;
      const members = groups.map((group) => {
        const before = known.get(group.key);
        const sums = added.get(group.key) ?? { ...NOTHING };
        added.set(group.key, sums);
        // Earlier observations count already.
        expectedS *= factorFrom(group, before, sums) / factorFrom(group, before);
        return { group, before, sums };
      });
      const weight = Math.min(1, (mostSurprise * expectedS) / Math.abs(takenS - expectedS));
      for (const { group, before, sums } of members) {
        const byOthersS = expectedS / factorFrom(group, before, sums);
        sums.takenS += weight * takenS;
        sums.expectedS += weight * byOthersS;
        expectedS = byOthersS * factorFrom(group, before, sums);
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
        SET taken_s = faded(known.taken_s, known.updated_on) + excluded.taken_s,
            expected_s = faded(known.expected_s, known.updated_on) + excluded.expected_s,
            updated_on = current_date`,
    [vehicle, [...tallies.keys()], sums.map((sum) => sum.takenS), sums.map((sum) => sum.expectedS)],
  );
}
