import {
  type Course,
  distanceM,
  type GuidanceFix,
  type MapLine,
  type Point,
  travelHeading,
} from '@pannier/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { isOn, type JourneyState, mustTurnRound, type Way } from '@/src/services/journey';

/** A fix this near the route is drawn on it. */
const SNAP_M = 25;
/** A shorter gap between the road and the door is hidden by the pin. */
const LEAST_WALK_M = 15;

// Routes are cut once per turn and not once per fix, which would cost more the longer they are.
const linesFrom = weakMapMemoize(
  ({ line, route }: Course, id: string, fromM: number): MapLine[] => [
    { id, kind: 'route', points: line.slice(fromM) },
    ...route.traffic
      .filter(({ toIndex }) => line.metresTo(toIndex) > fromM)
      .map(({ level, fromIndex, toIndex }) => ({
        id: `${id} ${fromIndex}`,
        kind: level,
        points: line.slice(Math.max(fromM, line.metresTo(fromIndex)), line.metresTo(toIndex)),
      })),
  ],
);

const greyLineFrom = weakMapMemoize(({ line }: Course, id: string, fromM: number): MapLine => ({
  id,
  kind: 'alternative',
  points: line.slice(fromM),
}));

function greyLine({ course, id, guidance }: Way): MapLine {
  return greyLineFrom(course, id, guidance.current.startM);
}

export function journeyLines(
  { fix, followed, alternatives, search }: JourneyState,
  stop: Point,
): MapLine[] {
  if (fix && search === 'failed') {
    const straight: MapLine = { id: 'straight', kind: 'straight', points: [fix, stop] };
    return followed ? [greyLine(followed), straight] : [straight];
  }
  if (!followed) return [];
  const { id, course, footing, guidance } = followed;
  const { startM } = guidance.current;
  const kerb = course.line.at(course.line.lengthM);
  const lines = [...alternatives.map(greyLine), ...linesFrom(course, id, startM)];
  if (distanceM(kerb, stop) > LEAST_WALK_M)
    lines.push({ id: 'walk', kind: 'straight', points: [kerb, stop] });
  lines.push({ id: 'passed', kind: 'passed', points: course.line.slice(startM, footing.alongM) });
  return lines;
}

const cornersFrom = weakMapMemoize(({ line }: Course, fromM: number): Point[] => {
  const points = line.slice(fromM);
  return [Math.min, Math.max].map((extreme) =>
    points.reduce((corner, { lat, lng }) => ({
      lat: extreme(corner.lat, lat),
      lng: extreme(corner.lng, lng),
    })),
  );
});

/** Two corners of the box around what is left of a way. */
export function cornersOf({ course, guidance }: Way): Point[] {
  return cornersFrom(course, guidance.current.startM);
}

/** Where to draw the rider. On the route its direction is steadier than the phone's heading. */
export function riderPose(
  fix: GuidanceFix,
  way: Way | null,
): { position: Point; heading: number | null } {
  const spot =
    way && isOn(way) && !mustTurnRound(way) ? way.course.line.at(way.footing.alongM) : null;
  const snapped = spot && distanceM(spot, fix) <= SNAP_M;
  const { lat, lng } = snapped ? spot : fix;
  return {
    position: { lat, lng },
    heading: snapped ? spot.bearing : (travelHeading(fix) ?? spot?.bearing ?? null),
  };
}
