import { SECOND_MS } from '@pannier/domain';

const FIRST_PAUSE_MS = 2 * SECOND_MS;
const LONGEST_PAUSE_MS = 15 * SECOND_MS;

/** Lets one request run at a time, with a growing pause after each failure. */
export class Requests {
  private busy = false;
  private failures = 0;
  private pausedUntilMs = 0;

  constructor(
    private readonly nowMs: () => number,
    private readonly onSettled: (failed: boolean) => void,
  ) {}

  /** Does nothing during another request or a pause, so call it again for as long as it is needed. */
  send(request: () => Promise<void>): void {
    const waitMs = this.pausedUntilMs - this.nowMs();
    // A longer wait than any pause means that the clock was set back.
    if (this.busy || (waitMs > 0 && waitMs <= LONGEST_PAUSE_MS)) return;
    this.busy = true;
    request().then(
      () => this.settle(false),
      () => this.settle(true),
    );
  }

  /** Ends the pause. */
  hurry(): void {
    this.pausedUntilMs = 0;
  }

  private settle(failed: boolean): void {
    const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** this.failures, LONGEST_PAUSE_MS);
    this.pausedUntilMs = failed ? this.nowMs() + pauseMs : 0;
    this.failures = failed ? this.failures + 1 : 0;
    this.busy = false;
    this.onSettled(failed);
  }
}
