import { distanceM } from '@pannier/domain';
import { airplane, batteryFull, cellular, lockClosed, navigate } from 'ionicons/icons';
import { type ReactElement, useEffect } from 'react';

import { handset } from '../../handset';
import { APP_FRAME } from './appFrame';
import { useScene } from './scene';
import { Icon } from './ui';
import { useHandset } from './useHandset';

const ANOTHER_TOWN_M = 30_000;

/** The rider app at a phone's size. */
export function Handset(): ReactElement {
  const { home, rider } = useScene();
  const connected = useHandset('connected');
  const locked = useHandset('locked');
  const { location, gps } = useHandset('permissions');

  useEffect(() => {
    // The handset may last have been used on another map.
    const position = handset.get('position');
    if (!position || distanceM(position, home) > ANOTHER_TOWN_M) handset.set('position', home);
  }, [home]);

  return (
    <section className="handset" aria-label="The rider’s phone">
      <div className="status-bar">
        <span>{rider ? `${rider.displayName}’s phone` : 'Rider’s phone'}</span>
        {location === 'granted' && gps && <Icon icon={navigate} size={16} />}
        <Icon icon={connected ? cellular : airplane} size={16} />
        <Icon icon={batteryFull} size={16} />
      </div>
      <iframe id={APP_FRAME} title="Rider app" src="/" inert={locked} />
      {locked && (
        <button className="lock-screen" onClick={() => handset.set('locked', false)}>
          <Icon icon={lockClosed} size={32} />
          Locked in a pocket. Click to unlock.
        </button>
      )}
    </section>
  );
}
