import type { Tracking } from '@pannier/domain';
import { alertOutline, checkmark, close } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Notice, type NoticeProps } from '../../shared';
import { clockTime, headline, riderName } from '../wording';

const ASK_THE_STORE = 'For a refund or a new delivery, contact the store that you ordered from.';

export interface OutcomeProps {
  tracking: Tracking;
}

function describe(tracking: Tracking): Omit<NoticeProps, 'title'> {
  const { state, timeline, asOf, timezone } = tracking;
  if (state === 'cancelled') return { icon: close, tone: 'neutral', message: ASK_THE_STORE };
  if (state === 'failed') {
    return { icon: alertOutline, tone: 'warning', message: `We are sorry. ${ASK_THE_STORE}` };
  }
  const weekday = (at: string): string =>
    new Date(at).toLocaleDateString('en-GB', { weekday: 'long', timeZone: timezone });
  const at = timeline.at(-1)?.at ?? asOf;
  const day = weekday(at) === weekday(asOf) ? 'today' : `on ${weekday(at)}`;
  const message = `${riderName(tracking)} brought it ${day} at ${clockTime(at, tracking)}.`;
  return { icon: checkmark, tone: 'success', message };
}

/** How an order ended. */
export function Outcome({ tracking }: OutcomeProps): ReactElement {
  return (
    <section>
      <Notice heading="h1" title={headline(tracking)} {...describe(tracking)} />
    </section>
  );
}
