import type { ReactElement } from 'react';

import { send } from '../commands';
import { useScene } from '../scene';
import { Action, Choice, Switch } from '../ui';
import { NEAR_M, PACES, type Ride, STRAY_M } from '../useRide';
import { useTask } from '../useTask';
import { RideButton } from './RideButton';

// Leaves room to turn off before the obstruction, and to come back after it.
const OBSTRUCTED = { from: 0.35, to: 0.6 };

export interface RideControlsProps {
  ride: Ride;
}

export function RideControls({ ride }: RideControlsProps): ReactElement {
  const { fleetRiding } = useScene();
  const { mutate } = useTask();

  async function obstruct(kind: 'jam' | 'closure'): Promise<string> {
    const line = await ride.lineAhead();
    const points = line.slice(line.lengthM * OBSTRUCTED.from, line.lengthM * OBSTRUCTED.to);
    await send('obstruct', { kind, points });
    return `The road ahead is now ${kind === 'jam' ? 'jammed' : 'closed'}.`;
  }

  return (
    <div className="stack">
      <RideButton ride={ride} label="Ride along the route" />
      <Choice
        label="Speed"
        options={PACES.map((pace) => [pace, `${pace}×`] as const)}
        value={ride.pace}
        onChange={ride.setPace}
      />
      <div className="actions">
        <Action task={() => ride.jump(NEAR_M)}>Jump near the stop</Action>
        <Action task={() => ride.jump(0)}>Jump to it</Action>
        <Action task={ride.stray}>Stray {STRAY_M} m</Action>
      </div>
      <h3>Traffic on the road ahead</h3>
      <div className="actions">
        <Action task={() => obstruct('jam')}>Jam it</Action>
        <Action task={() => obstruct('closure')}>Close it</Action>
        <Action task={() => send('clearTraffic', {}).then(() => 'All roads are clear.')}>
          Clear all roads
        </Action>
      </div>
      <Switch
        label="Simulated riders make traffic"
        on={fleetRiding}
        onChange={(riding) => mutate(() => send('setFleet', { riding }))}
      />
    </div>
  );
}
