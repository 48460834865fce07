import { type Demo, startSimulatedRiders } from '../traffic';

/** The simulated riders, behind a switch. */
export class Fleet {
  private stop: (() => void) | undefined;

  constructor(private readonly demo: Demo) {}

  get riding(): boolean {
    return this.stop !== undefined;
  }

  setRiding(riding: boolean): void {
    this.stop?.();
    this.stop = riding ? startSimulatedRiders(this.demo) : undefined;
  }
}
