import {
  type Course,
  distanceM,
  formatDuration,
  type MapMarker,
  type Point,
  spotsApart,
} from '@pannier/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { secondsSlower, type Way } from '@/src/services/journey';

/** Where along its own roads a route's callout may stand. */
const SHARES = [0.5, 0.3, 0.7];
/** A callout is about this many times as wide as it is high. */
const CALLOUT_SHAPE = 3;

/** "+2 min", "3 min faster" or "Same time". */
export function timeDifference(way: Way, followed: Way): string {
  const minutes = Math.round(secondsSlower(way, followed) / 60);
  if (minutes === 0) return 'Same time';
  const amount = formatDuration(Math.abs(minutes) * 60);
  return minutes > 0 ? `+${amount}` : `${amount} faster`;
}

function clearance([one, other]: Point[]): number {
  if (!one || !other) return 0;
  const corner = { lat: one.lat, lng: other.lng };
  return Math.max(distanceM(one, corner) / CALLOUT_SHAPE, distanceM(corner, other));
}

/** A spot for each alternative, on roads that no other route takes and far from the other spot. */
const placeCallouts = weakMapMemoize((...courses: Course[]): Point[] => {
  const [first = [], second] = courses.slice(1).map(({ line }) => {
    const own = spotsApart(
      line,
      courses.map((course) => course.line).filter((other) => other !== line),
    );
    return SHARES.map(
      (share) => own[Math.floor(own.length * share)] ?? line.at(line.lengthM * share),
    );
  });
  if (!second) return first.slice(0, 1);
  const pairs = first.flatMap((one) => second.map((other) => [one, other]));
  return pairs.reduce((best, pair) => (clearance(pair) > clearance(best) ? pair : best));
});

export function calloutsFor(followed: Way, alternatives: Way[]): MapMarker[] {
  const positions = placeCallouts(followed.course, ...alternatives.map(({ course }) => course));
  return alternatives.flatMap((way, index): MapMarker[] => {
    const position = positions[index];
    return position
      ? [{ id: way.id, kind: 'callout', label: timeDifference(way, followed), position }]
      : [];
  });
}
