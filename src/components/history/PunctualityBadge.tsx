import { formatDuration, type PastDelivery } from '@pannier/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/src/components/ui';
import { secondsUntil } from '@/src/utils/time';

interface PunctualityBadgeProps {
  delivery: PastDelivery;
}

export function PunctualityBadge({ delivery }: PunctualityBadgeProps): ReactElement {
  if (delivery.onTime) return <Badge label="On time" tone="success" icon="checkmark" />;
  const late = formatDuration(secondsUntil(delivery.deliveredAt, Date.parse(delivery.dueAt)));
  return <Badge label={`${late} late`} tone="warning" icon="time-outline" />;
}
