import { personAddOutline } from 'ionicons/icons';
import { type ReactElement, useState } from 'react';

import { DEMO_AGENT, DEMO_PASSWORD } from '../../../demo/logins';
import type { FreshRider } from '../../../demo/riders';
import { ALL_ALLOWED } from '../../../handset';
import { swapHandset } from '../appFrame';
import { send } from '../commands';
import { useScene } from '../scene';
import { Action, Choice, Copyable, Switch } from '../ui';

const VEHICLES = [
  ['bike', 'Bike'],
  ['motorbike', 'Motorbike'],
  ['car', 'Car'],
] as const;

async function switchTo(accountId: string): Promise<void> {
  const startSignedIn = await send('startSession', { accountId });
  await swapHandset({ startSignedIn, permissions: ALL_ALLOWED });
}

export function PeopleControls(): ReactElement {
  const { riders } = useScene();
  const [wish, setWish] = useState<FreshRider>({ vehicle: 'motorbike', withPast: false });

  return (
    <div className="stack">
      <Choice
        label="Vehicle"
        options={VEHICLES}
        value={wish.vehicle}
        onChange={(vehicle) => setWish({ ...wish, vehicle })}
      />
      <Switch
        label="With two rated deliveries and a balance"
        on={wish.withPast}
        onChange={(withPast) => setWish({ ...wish, withPast })}
      />
      <Action icon={personAddOutline} task={() => send('addRider', wish).then(switchTo)}>
        Switch to a fresh rider
      </Action>
      <h3>Test logins</h3>
      <ul className="logins">
        <li>
          <span>Password for all</span>
          <Copyable text={DEMO_PASSWORD} />
          <Action
            look="plain"
            task={() => send('unlockSignIn', {}).then(() => 'Nobody is locked out now.')}
          >
            Unlock
          </Action>
        </li>
        <li>
          <span>Support agent</span>
          <Copyable text={DEMO_AGENT.email} />
        </li>
        {riders.map(({ id, displayName, email, phone, onHandset }) => (
          <li key={id}>
            <span>
              {displayName}
              <small>{phone}</small>
            </span>
            <Copyable text={email} />
            <Action look="plain" disabled={onHandset} task={() => switchTo(id)}>
              {onHandset ? 'In use' : 'Sign in'}
            </Action>
          </li>
        ))}
      </ul>
    </div>
  );
}
