import { APP_SCHEME } from '@pannier/domain';
import { fileTrayOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { handset } from '../../../handset';
import { useScene } from '../scene';
import { Action, Copyable, Icon, LinkButton } from '../ui';
import { useHandset } from '../useHandset';
import { clockTime } from './clockTime';
import { listMessages } from './messages';

async function tap(id: string, url: string): Promise<void> {
  handset.set('locked', false);
  handset.set('tap', { id, url });
}

export function InboxPanel(): ReactElement {
  const scene = useScene();
  const messages = listMessages(scene, useHandset('effects'));
  return (
    <section className="panel" aria-label="Inbox">
      <header>
        <h2>Inbox</h2>
        <span>Codes, texts, pushes and calls</span>
      </header>
      <div className="pane" tabIndex={0}>
        {messages.length === 0 && (
          <p className="empty">
            <Icon icon={fileTrayOutline} size={32} />
            Whatever Pannier sends or dials lands here, starting with your sign-in code.
          </p>
        )}
        <ul className="messages">
          {messages.map(({ key, icon, heading, text, atMs, tag, code, url }) => (
            <li key={key}>
              <span className="tile">
                <Icon icon={icon} />
              </span>
              <strong>
                {heading} {tag && <code>{tag}</code>}
              </strong>
              <time>{clockTime(atMs, scene.zone)}</time>
              <p>
                {text} {code && <Copyable text={code} />}
                {url?.startsWith('http') && (
                  <LinkButton look="plain" href={url}>
                    Open
                  </LinkButton>
                )}
                {url?.startsWith(APP_SCHEME) && (
                  <Action look="plain" task={() => tap(key, url)}>
                    Tap it
                  </Action>
                )}
              </p>
            </li>
          ))}
        </ul>
      </div>
    </section>
  );
}
