import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@pannier/domain';
import type { ReactElement } from 'react';

import { useServerNow } from '../../shared';

const UNITS = [
  [DAY_MS, 'd'],
  [HOUR_MS, 'h'],
  [MINUTE_MS, 'min'],
] as const;

interface AgeProps {
  since: string;
}

/** "12 s", "4 min", "2 h", "3 d", kept current. */
export function Age({ since }: AgeProps): ReactElement {
  const ageMs = Math.max(0, useServerNow(SECOND_MS) - Date.parse(since));
  const [unitMs, unit] = UNITS.find(([ms]) => ageMs >= ms) ?? [SECOND_MS, 's'];
  return <time dateTime={since}>{`${Math.floor(ageMs / unitMs)} ${unit}`}</time>;
}
