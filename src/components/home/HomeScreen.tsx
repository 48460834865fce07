import { type ReactElement, useReducer } from 'react';

import { Screen } from '@/src/components/layout';
import { ZoneMap } from '@/src/components/map';
import { LocationBanner, NotificationsBanner } from '@/src/components/permissions';
import { StopPlan } from '@/src/components/plan';
import { SyncLine, SyncNotices } from '@/src/components/sync';
import { useOrders, useRider } from '@/src/store';

import { DutySwitch } from './DutySwitch';
import { OrderQueue } from './OrderQueue';
import { SetOfflineBanner } from './SetOfflineBanner';

export function HomeScreen(): ReactElement {
  const rider = useRider();
  const { refresh } = useOrders();
  const [refusals, bringBannerIntoView] = useReducer((count: number) => count + 1, 0);
  const onDuty = rider?.onDuty ?? false;
  return (
    <Screen
      title="Home"
      topic={String(refusals)}
      onRefresh={refresh}
      footer={<DutySwitch onDuty={onDuty} onLocationNeeded={bringBannerIntoView} />}
    >
      <SyncLine />
      <SyncNotices />
      <LocationBanner />
      {rider?.setOfflineAt && <SetOfflineBanner at={rider.setOfflineAt} />}
      <NotificationsBanner />
      <ZoneMap />
      <StopPlan />
      <OrderQueue onDuty={onDuty} />
    </Screen>
  );
}
