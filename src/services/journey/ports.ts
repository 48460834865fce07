import type { GuidanceFix, Route } from '@pannier/domain';

/** What is kept on the phone, so that guidance can start again with no signal. */
export interface KeptJourney {
  route: Route;
  toleratedS: number;
}

export interface JourneyPorts {
  findRoutes(from: GuidanceFix): Promise<Route[]>;
  checkTraffic(route: Route): Promise<Pick<Route, 'durationS' | 'traffic'> & { closed: boolean }>;
  /** Tells the server which route lies behind the customer's arrival time. */
  report(route: Route): Promise<unknown>;
  keep(journey: KeptJourney): void;
  say(sentence: string): void;
  nowMs(): number;
}
