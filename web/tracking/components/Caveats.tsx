import {
  formatDuration,
  FRESH_POSITION_S,
  MINUTE_MS,
  SECOND_MS,
  type Tracking,
} from '@pannier/domain';
import { cellularOutline, timeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';

import { Banner } from '../../shared';
import { clockTime, riderName } from '../wording';

export interface CaveatsProps {
  tracking: Tracking;
  nowMs: number;
}

/** What the customer should know before they trust the arrival time. */
export function Caveats({ tracking, nowMs }: CaveatsProps): ReactElement {
  const { position, dueAt, etaAt, stopsFirst } = tracking;
  const name = riderName(tracking);
  const unseenS = position ? (nowMs - Date.parse(position.at)) / SECOND_MS : 0;
  const lateMs = Math.max(nowMs, etaAt ? Date.parse(etaAt) : 0) - Date.parse(dueAt);

  return (
    <>
      {lateMs >= MINUTE_MS && (
        <Banner tone="warning" icon={timeOutline} title="Running late">
          It was promised by {clockTime(dueAt, tracking)}. We are sorry for the wait.
        </Banner>
      )}
      {stopsFirst && (
        <Banner title={`${name} has another stop first`}>Your arrival time includes it.</Banner>
      )}
      {unseenS >= FRESH_POSITION_S && (
        <Banner
          tone="neutral"
          icon={cellularOutline}
          title={`${name} was last seen ${formatDuration(unseenS - (unseenS % 60))} ago`}
        >
          Their signal may be weak, so the map and the time may be behind.
        </Banner>
      )}
    </>
  );
}
