import { watchFleet } from '../../traffic/live/fleet';
import { learnFromRide } from '../../traffic/usual/rides';
import { findRoutes } from './alternatives';
import { planJourney, roughTimes } from './planning';
import { retimeRoute } from './retiming';

/** What the server can ask of the engine's process. */
export const TASKS = {
  findRoutes,
  retimeRoute,
  planJourney,
  roughTimes,
  watchFleet,
  learnFromRide,
};

export type Task = keyof typeof TASKS;
export type InputOf<Name extends Task> = Parameters<(typeof TASKS)[Name]>[1];
export type OutputOf<Name extends Task> = Awaited<ReturnType<(typeof TASKS)[Name]>>;

export interface TaskRequest {
  id: number;
  task: Task;
  input: unknown;
}

export interface TaskFailure {
  message: string;
  /** Those of an `ApiError`. */
  statusCode?: number;
  code?: string;
}

export type EngineMessage =
  | { type: 'ready' }
  | { type: 'done'; id: number; output?: unknown; failure?: TaskFailure }
  | { type: 'traffic'; roadMarks: number[] }
  | { type: 'trouble'; message: string };
