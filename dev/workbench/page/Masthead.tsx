import { headsetOutline, homeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import appIcon from '../../../assets/images/icon.png';
import { useScene } from './scene';
import { Icon, LinkButton } from './ui';

export function Masthead(): ReactElement {
  const { zone, serverUrl, order, orders } = useScene();
  const tracked = order ?? orders[0];
  return (
    <header className="masthead">
      <img src={appIcon} alt="" />
      <h1>Pannier workbench</h1>
      <p>The real app and server, with a made-up world around them in {zone.name}</p>
      <nav aria-label="Other views">
        {tracked ? (
          <LinkButton icon={homeOutline} href={`${serverUrl}/t/${tracked.trackingToken}`}>
            Customer’s page
          </LinkButton>
        ) : (
          <button className="action" disabled title="There is no order to follow yet">
            <Icon icon={homeOutline} size={16} />
            Customer’s page
          </button>
        )}
        <LinkButton icon={headsetOutline} href={`${serverUrl}/console`}>
          Support console
        </LinkButton>
      </nav>
    </header>
  );
}
