import type { ReactElement } from 'react';

import { Banner } from '@/src/components/ui';
import {
  type Notice,
  noticeDismissed,
  type QueueEntry,
  selectWaitingEntries,
  useAppDispatch,
  useAppSelector,
} from '@/src/store';

function messageOf({ reason, refused, forSupport }: Notice, waiting: QueueEntry[]): string {
  const labels = Object.values(refused);
  if (labels.length === 0) return reason;
  const told = `${reason}\nNot recorded: ${labels.join(', ')}.`;
  if (!forSupport) return told;
  return waiting.some(({ id }) => id in refused)
    ? `${told}\nYour work stays on this phone until support has it.`
    : `${told}\nSupport has a copy of your work.`;
}

export interface SyncNoticesProps {
  /** For a screen that does not scroll. */
  newestOnly?: boolean;
}

/** What the server refused or took away, and why. Each stays until the rider dismisses it. */
export function SyncNotices({ newestOnly }: SyncNoticesProps): ReactElement {
  const dispatch = useAppDispatch();
  const notices = useAppSelector((state) => state.notices);
  const waiting = useAppSelector(selectWaitingEntries);
  return (
    <>
      {notices.slice(newestOnly ? -1 : 0).map((notice) => (
        <Banner
          key={notice.lane}
          tone="warning"
          title={notice.title}
          message={messageOf(notice, waiting)}
          onDismiss={() => dispatch(noticeDismissed(notice.lane))}
        />
      ))}
    </>
  );
}
