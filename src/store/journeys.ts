import {
  doneSchema,
  formatPoint,
  routeListSchema,
  routeSchema,
  routeTrafficSchema,
  SECOND_MS,
  type Stop,
  travelHeading,
} from '@pannier/domain';
import * as z from 'zod';

import { Journey } from '@/src/services/journey';

import { type ApiRequest, callServer } from './api/transport';
import { isRefusal, toFailure } from './failure';
import { defineKept } from './kept';
import { selectLatestFix } from './slices/phoneSlice';
import { onSocketEvent } from './socket';
import type { AppStore, AppThunk } from './store';
import { every, stopAll, watch } from './watch';

export const keptMute = defineKept('directionsMuted', z.boolean());

const journeySchema = z.object({ route: routeSchema, toleratedS: z.number() });
const KEPT_JOURNEYS = {
  pickup: defineKept('journeyToStore', journeySchema, { perOrder: true }),
  dropoff: defineKept('journeyToCustomer', journeySchema, { perOrder: true }),
};

const running = new Set<Journey>();
const refreshAll = (): void => running.forEach((journey) => journey.refresh());

onSocketEvent('ready', () => refreshAll);
onSocketEvent('changed', ({ resource }) => () => {
  if (resource === 'route') refreshAll();
});

export function createJourney({ orderId, kind, point }: Stop): AppThunk<Journey> {
  return (dispatch, getState, { services }) => {
    // The journey retries by itself, and shows the straight line meanwhile.
    const ask = <Reply>(request: ApiRequest<Reply>): Promise<Reply> =>
      dispatch(callServer({ ...request, idempotencyKey: null }, 0));
    const kept = KEPT_JOURNEYS[kind];

    return new Journey(
      point,
      {
        async findRoutes(fix) {
          const params = {
            from: formatPoint(fix),
            to: formatPoint(point),
            heading: travelHeading(fix),
          };
          return (await ask({ url: '/route', params, reply: routeListSchema })).routes;
        },
        checkTraffic: ({ polyline }) =>
          ask({
            url: '/route/traffic',
            method: 'POST',
            body: { polyline },
            reply: routeTrafficSchema,
          }),
        report: ({ polyline }) =>
          ask({
            url: `/orders/${orderId}/route`,
            method: 'PUT',
            body: { polyline },
            reply: doneSchema,
          }).catch((error: unknown) => {
            if (!isRefusal(toFailure(error))) throw error;
          }),
        keep: (journey) => void dispatch(kept.save(journey, orderId)),
        say(sentence) {
          if (!keptMute.select(getState())) services.speech.say(sentence);
        },
        nowMs: () => services.clock.nowMs(),
      },
      kept.select(getState(), orderId),
    );
  };
}

/** Feeds a journey from the store, so that it keeps speaking while the phone is locked. */
export function runJourney(store: AppStore, journey: Journey): () => void {
  function takeLatestFix(): void {
    const fix = selectLatestFix(store.getState());
    if (fix) journey.takeFix(fix);
  }
  const end = journey.start();
  running.add(journey);
  takeLatestFix();
  return stopAll(
    end,
    () => running.delete(journey),
    watch(store, selectLatestFix, takeLatestFix),
    every(SECOND_MS, () => journey.tick()),
  );
}
