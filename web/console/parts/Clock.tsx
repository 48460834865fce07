import { createContext, type ReactElement, useContext } from 'react';

import { serverNow } from '../../shared';

/** Agent and rider talk about the same clock: the one in the rider's zone. */
export const TimeZoneContext = createContext<string | undefined>(undefined);

interface ClockProps {
  at: string;
}

/** "14:05" today, and "4 Jan, 14:05" on any other day. */
export function Clock({ at }: ClockProps): ReactElement {
  const timeZone = useContext(TimeZoneContext);
  const time = new Date(at);
  const dayOf = (date: Date): string => date.toLocaleDateString('en-GB', { timeZone });
  const isToday = dayOf(time) === dayOf(new Date(serverNow()));
  return (
    <time dateTime={at} title={dayOf(time)}>
      {time.toLocaleString('en-GB', {
        timeZone,
        hour: '2-digit',
        minute: '2-digit',
        ...(!isToday && { day: 'numeric', month: 'short' }),
      })}
    </time>
  );
}
