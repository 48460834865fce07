import type { Ticket } from '@pannier/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/src/components/ui';
import { useAppSelector } from '@/src/store';
import { selectIsSafeWaiting } from '@/src/store/support';

import { useReportSafe } from './useReportSafe';

export interface OpenAlertBannerProps {
  ticket: Ticket;
}

/** Lets the rider end an alert from its thread, without pressing Emergency again. */
export function OpenAlertBanner({
  ticket: { alert, state },
}: OpenAlertBannerProps): ReactElement | null {
  const reportSafe = useReportSafe();
  const saidSafe = useAppSelector(selectIsSafeWaiting);
  if (!alert || alert.safeAt || saidSafe || state === 'closed') return null;
  return (
    <View className="px-gutter py-2">
      <Banner
        tone="danger"
        title={alert.acknowledgedAt ? 'An agent has seen your alert' : 'Your alert is open'}
        action={{ label: "Tell support I'm safe", onPress: reportSafe }}
      />
    </View>
  );
}
