import { MINUTE_MS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { handset, type Permissions } from '../../../handset';
import { restartApp, swapHandset } from '../appFrame';
import { Action, Switch } from '../ui';
import { useHandset } from '../useHandset';

const FAST_CLOCK_MS = 10 * MINUTE_MS;

const PERMISSIONS = [
  ['location', 'Location'],
  ['background', 'In background'],
  ['notifications', 'Notifications'],
  ['camera', 'Camera'],
] as const;

export function PhoneControls(): ReactElement {
  const connected = useHandset('connected');
  const locked = useHandset('locked');
  const clockErrorMs = useHandset('clockErrorMs');
  const permissions = useHandset('permissions');
  const change = (changes: Partial<Permissions>): void =>
    handset.set('permissions', { ...permissions, ...changes });

  return (
    <div className="stack">
      <div className="pair">
        <Switch
          label="Airplane mode"
          on={!connected}
          onChange={(on) => handset.set('connected', !on)}
        />
        <Switch label="Locked" on={locked} onChange={(on) => handset.set('locked', on)} />
        <Switch label="GPS" on={permissions.gps} onChange={(gps) => change({ gps })} />
        <Switch
          label="Clock 10 min fast"
          on={clockErrorMs > 0}
          onChange={(on) => handset.set('clockErrorMs', on ? FAST_CLOCK_MS : 0)}
        />
      </div>
      <h3>What the rider allows</h3>
      <div className="pair">
        {PERMISSIONS.map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            on={permissions[name] !== 'blocked'}
            onChange={(on) => change({ [name]: on ? 'granted' : 'blocked' })}
          />
        ))}
        <Switch
          label="Precise position"
          on={permissions.precise}
          onChange={(precise) => change({ precise })}
        />
      </div>
      <div className="actions">
        <Action task={restartApp}>Restart the app</Action>
        <Action task={() => swapHandset()}>Reinstall the app</Action>
      </div>
    </div>
  );
}
