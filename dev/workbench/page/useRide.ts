import { type Point, RouteLine, SECOND_MS } from '@pannier/domain';
import CheapRuler from 'cheap-ruler';
import { useEffect, useRef, useState } from 'react';

import { handset } from '../../handset';
import { send } from './commands';
import { useScene } from './scene';

const FIX_EVERY_MS = 250;
export const NEAR_M = 300;
export const STRAY_M = 120;
export const PACES = [1, 10, 25] as const;

export interface Ride {
  riding: boolean;
  /** How many times faster than life. */
  pace: number;
  setPace(pace: number): void;
  /** The rider's route from the handset's position to the next stop. */
  lineAhead(): Promise<RouteLine>;
  start(): Promise<void>;
  stop(): Promise<void>;
  jump(shortOfStopM: number): Promise<void>;
  stray(): Promise<void>;
}

interface Way {
  line: RouteLine;
  metresPerS: number;
}

/** Moves the handset's GPS along the rider's route. */
export function useRide(): Ride {
  const { home } = useScene();
  const [way, setWay] = useState<Way | null>(null);
  const [pace, setPace] = useState<number>(PACES[1]);
  const riddenM = useRef(0);

  useEffect(() => {
    if (!way) return;
    // Goes by the clock, since a tab in the background gets fewer ticks.
    let tickedAt = Date.now();
    const timer = setInterval(() => {
      riddenM.current += ((Date.now() - tickedAt) / SECOND_MS) * way.metresPerS * pace;
      tickedAt = Date.now();
      const arrived = riddenM.current >= way.line.lengthM;
      const { lat, lng, bearing } = way.line.at(riddenM.current);
      handset.set('position', { lat, lng, heading: bearing, speed: arrived ? 0 : way.metresPerS });
      if (arrived) setWay(null);
    }, FIX_EVERY_MS);
    return () => clearInterval(timer);
  }, [way, pace]);

  async function findWay(): Promise<Way> {
    const from = handset.get('position') ?? home;
    const { points, metresPerS } = await send('findWay', { token: handset.get('token'), from });
    return { line: new RouteLine(points), metresPerS };
  }

  function standAt({ lat, lng }: Point): void {
    setWay(null);
    handset.set('position', { lat, lng });
  }

  return {
    riding: way !== null,
    pace,
    setPace,
    lineAhead: async () => (await findWay()).line,
    async start() {
      const found = await findWay();
      riddenM.current = 0;
      setWay(found);
    },
    stop: async () => standAt(handset.get('position') ?? home),
    async jump(shortOfStopM) {
      const { line } = await findWay();
      standAt(line.at(line.lengthM - shortOfStopM));
    },
    async stray() {
      const here = (await findWay()).line.at(0);
      const ruler = new CheapRuler(here.lat, 'meters');
      // Sideways and back, away from the route ahead.
      const [lng, lat] = ruler.destination([here.lng, here.lat], STRAY_M, here.bearing + 135);
      standAt({ lat, lng });
    },
  };
}
