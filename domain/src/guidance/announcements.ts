import { countOf } from '../common/words';
import type { Guidance } from './course';

export interface Announcement {
  /** Rises along a route. Say one only when it is above the last that was said. */
  rank: number;
  sentence: string;
}

/** How far before a turn it is told: so many seconds of riding, but never nearer than the metres. */
const WARNING = { seconds: 30, metres: 200 };
const COMMAND = { seconds: 7, metres: 35 };
/** Anything said this close to the warning would be cut off by it. */
const QUIET = { seconds: 45, metres: 300 };
const STAGES = ['continue', 'warning', 'command'] as const;

export function spokenDistance(metres: number): string {
  if (metres >= 950) return countOf(Math.round(metres / 500) / 2, 'kilometre');
  const unit = metres < 100 ? 10 : 50;
  return `${Math.round(metres / unit) * unit} metres`;
}

function asClause(instruction: string): string {
  return instruction.charAt(0).toLowerCase() + instruction.slice(1);
}

/** What there is to say at this place, to a rider going at `speed` metres a second. */
export function announcementFor(guidance: Guidance, speed: number): Announcement | null {
  const { next, toNextM, soonAfter, turnsLeft, arrived } = guidance;
  if (arrived) return { rank: 0, sentence: 'You have arrived.' };

  const within = ({ seconds, metres }: typeof WARNING): boolean =>
    toNextM <= Math.max(metres, seconds * speed);
  const at = (stage: (typeof STAGES)[number], words: string): Announcement => ({
    rank: STAGES.indexOf(stage) - turnsLeft * STAGES.length,
    sentence: `${words}.`,
  });
  const distance = spokenDistance(toNextM);

  if (within(COMMAND) && next.turn !== 'arrive') {
    const then = soonAfter ? `, then ${asClause(soonAfter.instruction)}` : '';
    return at('command', next.instruction + then);
  }
  if (within(WARNING)) return at('warning', `In ${distance}, ${asClause(next.instruction)}`);
  return within(QUIET) ? null : at('continue', `Continue for ${distance}`);
}
