import { announcementFor } from '@pannier/domain';

import { isOn, mustTurnRound, type Way } from './way';

/** Says each thing once, however the fixes wander. */
export class Announcer {
  private saidRank = -Infinity;
  private last: Way | undefined;

  constructor(private readonly say: (sentence: string) => void) {}

  /** Starts over on a new route. */
  begin(way: Way, speed: number): void {
    const { current, arrived } = way.guidance;
    const announcement = announcementFor(way.guidance, speed);
    const settingOff = current.turn === 'depart' && !arrived ? `${current.instruction}.` : '';
    const sentences = [settingOff, announcement?.sentence].filter(Boolean);
    this.saidRank = announcement?.rank ?? -Infinity;
    if (sentences.length > 0) this.say(sentences.join(' '));
  }

  carryOn(way: Way, speed: number): void {
    const last = this.last?.id === way.id ? this.last : undefined;
    this.last = way;
    if (mustTurnRound(way)) {
      if (!last || !mustTurnRound(last)) this.say('Wrong way. Turn around when it is safe.');
      this.saidRank = -Infinity;
      return;
    }
    // Turns that a GPS jump or a detour skipped lie ahead again.
    if (last && way.footing.alongM < last.footing.alongM) this.saidRank = -Infinity;
    const announcement = isOn(way) && announcementFor(way.guidance, speed);
    if (!announcement || announcement.rank <= this.saidRank) return;
    this.saidRank = announcement.rank;
    this.say(announcement.sentence);
  }
}
