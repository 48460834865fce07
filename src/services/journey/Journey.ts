import {
  distanceM,
  type GuidanceFix,
  isAccurate,
  needsNewRoute,
  type Point,
  remainderOf,
  retimed,
} from '@pannier/domain';

import { Announcer } from './Announcer';
import {
  isAtDoorstep,
  type JourneyState,
  NOT_STARTED,
  withChoice,
  withFix,
  withOfferDeclined,
  withRoutes,
  withTraffic,
} from './journeyState';
import type { JourneyPorts, KeptJourney } from './ports';
import { Requests } from './Requests';
import { isHeadingAlong, isOn, mustTurnRound, startWay } from './way';

/** A rider far from any road is off every route, and asking from the same spot changes nothing. */
const MOVE_BEFORE_ASKING_AGAIN_M = 30;

/** Guides a rider to one stop: finds routes, follows one, speaks, re-routes and watches traffic. */
export class Journey {
  private current = NOT_STARTED;
  private readonly listeners = new Set<() => void>();
  private readonly announcer: Announcer;
  private readonly requests: Requests;
  private running = false;
  private routedFrom: Point | null = null;
  private trafficIsStale = false;
  private unreported = false;

  constructor(
    private readonly stop: Point,
    private readonly ports: JourneyPorts,
    private kept?: KeptJourney,
  ) {
    this.announcer = new Announcer(ports.say);
    this.requests = new Requests(ports.nowMs, (failed) => {
      if (failed && this.current.search === 'searching')
        this.set({ ...this.current, search: 'failed' });
      this.tick();
    });
  }

  get state(): JourneyState {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns a function that ends it. Replies that come later are dropped. */
  start(): () => void {
    this.running = true;
    return () => (this.running = false);
  }

  takeFix(fix: GuidanceFix): void {
    const before = this.current.fix;
    if (isAccurate(fix) || !before || !isAccurate(before)) this.set(withFix(this.current, fix));
    if (this.kept) this.resume(this.kept, fix);
    const { followed, alternatives } = this.current;
    // The wrong way for one route can be the right way for another.
    const taken = followed && mustTurnRound(followed) && alternatives.find(isHeadingAlong);
    if (taken) return this.choose(taken.id);
    if (followed) this.announcer.carryOn(followed, fix.speed ?? 0);
    this.tick();
  }

  /** Traffic has changed, or the connection is back. */
  refresh(): void {
    this.trafficIsStale = true;
    this.requests.hurry();
    this.tick();
  }

  readonly choose = (id: string): void => {
    const chosen = this.current.alternatives.find((way) => way.id === id);
    if (!chosen) return;
    this.follow(withChoice(this.current, chosen));
    this.tick();
  };

  readonly declineOffer = (): void => this.setAndKeep(withOfferDeclined(this.current));

  /** Does whatever is due. Call it every second, since fixes may stop coming. */
  tick(): void {
    const { fix, followed, alternatives, search } = this.current;
    if (!fix || !this.running || isAtDoorstep(this.current, this.stop)) return;
    const guiding = followed && search === 'none';
    if (guiding && !needsNewRoute(followed.footing, this.ports.nowMs())) return this.upkeep(fix);

    const taken = alternatives.find(isOn);
    if (taken) return this.choose(taken.id);
    if (this.routedFrom && distanceM(fix, this.routedFrom) < MOVE_BEFORE_ASKING_AGAIN_M) {
      return this.upkeep(fix);
    }
    if (search === 'none') {
      this.routedFrom = null;
      this.requests.hurry();
      this.set({ ...this.current, search: 'searching' });
    }
    this.requests.send(() => this.reroute(fix));
  }

  private upkeep(fix: GuidanceFix): void {
    if (this.unreported) this.requests.send(() => this.report());
    else if (this.trafficIsStale) this.requests.send(() => this.checkTraffic(fix));
  }

  private async reroute(from: GuidanceFix): Promise<void> {
    this.trafficIsStale = false;
    const routes = await this.ports.findRoutes(from);
    const { fix, search } = this.current;
    // The rider may have found their way back meanwhile.
    if (!this.running || search === 'none') return;
    this.routedFrom = from;
    this.follow(
      withRoutes(
        this.current,
        routes.map((route) => startWay(route, fix ?? from)),
      ),
    );
  }

  private async report(): Promise<void> {
    const course = this.current.followed?.course;
    if (course) await this.ports.report(course.route);
    this.unreported = this.current.followed?.course !== course;
  }

  private async checkTraffic(from: GuidanceFix): Promise<void> {
    const way = this.current.followed;
    if (!way) return;
    this.trafficIsStale = false;
    const ahead = remainderOf(way.course, way.footing.alongM);
    const askAgainLater = (error: unknown): never => {
      this.trafficIsStale = true;
      throw error;
    };
    // In turn, so that a busy server refuses the cheap question and is spared the costly one.
    const traffic = await this.ports.checkTraffic(ahead).catch(askAgainLater);
    const routes = await this.ports.findRoutes(this.current.fix ?? from).catch(askAgainLater);
    if (!this.running || this.current.followed?.id !== way.id) return;

    const fix = this.current.fix ?? from;
    const found = routes.map((route) => startWay(route, fix));
    const before = this.current;
    const after = withTraffic(
      before,
      startWay(retimed(ahead, traffic), fix),
      traffic.closed,
      found,
    );
    this.setAndKeep(after);
    if (after.closed && !before.closed) this.ports.say('A road ahead is closed.');
    else if (after.offering && !before.offering) this.ports.say('There is a faster route.');
  }

  private resume({ route, toleratedS }: KeptJourney, fix: GuidanceFix): void {
    this.kept = undefined;
    const way = startWay(route, fix);
    const resumed = { ...withRoutes(this.current, [way]), toleratedS };
    this.trafficIsStale = true;
    if (isOn(way)) this.follow(resumed);
    // With no signal, finding the way back to it is the rider's best hope.
    else this.set({ ...resumed, search: 'searching' });
  }

  private follow(state: JourneyState): void {
    this.setAndKeep(state);
    this.unreported = true;
    if (state.followed) this.announcer.begin(state.followed, state.fix?.speed ?? 0);
  }

  private setAndKeep(state: JourneyState): void {
    this.set(state);
    const { followed, toleratedS } = state;
    if (followed) this.ports.keep({ route: followed.course.route, toleratedS });
  }

  private set(state: JourneyState): void {
    this.current = state;
    this.listeners.forEach((listener) => listener());
  }
}
