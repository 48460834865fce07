import { bestSchedule, MINUTE_MS, type MovingPoint, type Stop } from '@pannier/domain';

import { batched, type Database } from '../../database';
import { ApiError } from '../../http';
import type { Logger } from '../../logging';
import type { PlanRequest } from '../engine/planning';
import type { EngineSupervisor } from '../supervisor';
import { type Itinerary, Journey } from './journey';
import { estimateLeg, JOURNEY_FORMAT, type Leg, NO_RIDE } from './plan';
import { planRequestFor } from './planRequest';
import { readSituations, savePlan, type Situation } from './rows';

const FORGET_AFTER_MS = MINUTE_MS;
const SLOW_PLAN_MS = 40;

export interface BusyRider {
  situation: Situation;
  journey: Journey;
}

function estimateItinerary({ from, vehicle, sequences }: PlanRequest): Itinerary {
  const legTo = (before: Stop | undefined, stop: Stop): Leg =>
    !before && stop.reached ? NO_RIDE : estimateLeg(before?.point ?? from, stop.point, vehicle);
  const best = bestSchedule(sequences, (before, stop) => legTo(before, stop).durationS, Date.now());
  const stops = best.map((visit) => visit.stop);
  return { stops, legs: stops.map((stop, index) => legTo(stops[index - 1], stop)) };
}

/** Follows busy riders along their stored journeys, and asks the engine only when it must. */
export class JourneyTracker {
  // A journey that is not used between two turnovers is dropped.
  private recent = new Map<string, Journey>();
  private older = new Map<string, Journey>();
  private turnoverAtMs = 0;
  private readonly planning = new Map<string, Promise<Journey | undefined>>();
  private readonly readTogether = batched((riderIds: string[]) => this.read(riderIds));

  constructor(
    private readonly db: Database,
    private readonly engine: EngineSupervisor,
    private readonly log: Logger,
  ) {}

  /** Nothing for a rider with no active order. */
  async find(riderId: string): Promise<BusyRider | undefined> {
    return (await this.readTogether(riderId)).get(riderId);
  }

  /** `meanwhile` gets the old itinerary when a new one is slow in coming. */
  async itineraryFrom(
    rider: BusyRider,
    position: MovingPoint,
    meanwhile?: (old: Itinerary) => void,
  ): Promise<Itinerary> {
    const { situation, journey } = rider;
    const followed = journey.follow(situation, position);
    if (followed && !journey.outdated) return followed;

    // With two orders, the new plan may put the other customer first.
    const old = situation.orders.length === 1 && (followed ?? journey.lastKnown(situation));
    const timer = old && meanwhile ? setTimeout(meanwhile, SLOW_PLAN_MS, old) : undefined;
    return this.planAnew(rider, position, followed).finally(() => clearTimeout(timer));
  }

  private async planAnew(
    rider: BusyRider,
    position: MovingPoint,
    followed: Itinerary | undefined,
  ): Promise<Itinerary> {
    const { situation, journey } = rider;
    const underWay = this.planning.get(situation.riderId);
    const shared = underWay && (await underWay)?.follow(situation, position);
    if (shared) return shared;

    const request = planRequestFor(situation, position, journey.choice);
    const planning = this.plan(rider, request);
    this.planning.set(situation.riderId, planning);
    const planned = await planning;
    this.planning.delete(situation.riderId);
    return planned?.follow(situation, position) ?? followed ?? estimateItinerary(request);
  }

  private async plan(rider: BusyRider, request: PlanRequest): Promise<Journey | undefined> {
    if (this.engine.status() !== 'up') return undefined;
    try {
      const { roadMarks, ...found } = await this.engine.ask('planJourney', request);
      const { vehicle, from } = request;
      const plan = { ...found, format: JOURNEY_FORMAT, vehicle, from };
      const revision = (await savePlan(this.db, rider.situation, plan, roadMarks)) ?? null;
      const choice = rider.journey.choice ?? null;
      const journey = new Journey({ revision, plan, choice, outdated: false });
      if (revision) this.recent.set(rider.situation.riderId, journey);
      return journey;
    } catch (err) {
      if (!(err instanceof ApiError)) this.log.warn({ err }, 'a journey was not planned');
      return undefined;
    }
  }

  private async read(riderIds: string[]): Promise<Map<string, BusyRider>> {
    if (Date.now() > this.turnoverAtMs) {
      [this.recent, this.older] = [new Map(), this.recent];
      this.turnoverAtMs = Date.now() + FORGET_AFTER_MS;
    }
    const held = new Map(riderIds.map((id) => [id, this.recent.get(id) ?? this.older.get(id)]));
    const riders = new Map<string, BusyRider>();
    for (const situation of await readSituations(this.db.hot, held)) {
      const copy = held.get(situation.riderId);
      const journey = copy?.revision === situation.revision ? copy : new Journey(situation, copy);
      this.recent.set(situation.riderId, journey);
      riders.set(situation.riderId, { situation, journey });
    }
    return riders;
  }
}
