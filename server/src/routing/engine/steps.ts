import { type RouteStep, type Turn, turnSchema } from '@pannier/domain';

import type { FoundStep } from './replies';
import type { Candidate } from './search';
import { totalS } from './timing';

function turnOf({ maneuver: { type, modifier }, driving_side }: FoundStep): Turn {
  if (type === 'depart' || type === 'arrive') return type;
  if (type === 'roundabout' || type === 'rotary') return 'roundabout';
  if (modifier === 'uturn') return driving_side === 'right' ? 'uturn_left' : 'uturn_right';
  return turnSchema.safeParse(modifier?.replace(' ', '_')).data ?? 'straight';
}

function instructionOf({ maneuver: { type, modifier, instruction = '' } }: FoundStep): string {
  // Valhalla's "You have arrived" cannot follow "In 200 metres".
  if (type === 'arrive') return `Arrive at your stop${modifier ? `, on the ${modifier}` : ''}`;
  return instruction.replace(/\.$/, '');
}

/** A route's turns, with its whole duration shared out among them. */
export function stepsOf(candidate: Candidate, durationS: number): RouteStep[] {
  const { line, leftS, found } = candidate;
  const lastIndex = line.points.length - 1;
  const scale = durationS / (totalS(candidate) || 1);
  const secondsLeftAt = (index: number): number => Math.round((leftS[index] ?? 0) * scale);
  return found.legs[0].steps.map((step, nth, steps) => {
    const pointIndex = step.intersections[0]?.geometry_index ?? lastIndex;
    const endIndex = steps[nth + 1]?.intersections[0]?.geometry_index ?? lastIndex;
    const turn = turnOf(step);
    return {
      turn,
      street: (step.name || step.ref || '').replace(/;.*/, ''),
      instruction: instructionOf(step),
      exit: turn === 'roundabout' ? step.maneuver.exit : undefined,
      pointIndex,
      distanceM: Math.round(line.metresTo(endIndex)) - Math.round(line.metresTo(pointIndex)),
      durationS: secondsLeftAt(pointIndex) - secondsLeftAt(endIndex),
    };
  });
}
