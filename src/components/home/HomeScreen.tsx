import { type ReactElement, useReducer } from 'react';

import { Screen } from '@/src/components/layout';
import { ZoneMap } from '@/src/components/map';
import { LocationBanner, NotificationsBanner } from '@/src/components/permissions';
import { StopPlan } from '@/src/components/plan';
import { SyncLine, SyncNotices } from '@/src/components/sync';
import { useIsShortScreen } from '@/src/hooks/useIsShortScreen';
import { useOrders, useRider } from '@/src/store';

import { DutySwitch } from './DutySwitch';
import { OrderQueue } from './OrderQueue';
import { SetOfflineBanner } from './SetOfflineBanner';

export function HomeScreen(): ReactElement {
  const rider = useRider();
  const { orders, refresh } = useOrders();
  const [refusals, bringBannerIntoView] = useReducer((count: number) => count + 1, 0);
  const isShort = useIsShortScreen();
  const onDuty = rider?.onDuty ?? false;
  // An offer lasts a minute, so no standing advice may push it out of sight.
  const hasOffer = orders.some(({ state }) => state === 'offered');
  const permissionBanners = (
    <>
      <LocationBanner />
      <NotificationsBanner />
    </>
  );
  return (
    <Screen
      title="Home"
      topic={String(refusals)}
      onRefresh={refresh}
      footer={rider && <DutySwitch onDuty={onDuty} onLocationNeeded={bringBannerIntoView} />}
    >
      <SyncLine />
      <SyncNotices />
      {rider?.setOfflineAt && <SetOfflineBanner at={rider.setOfflineAt} />}
      {!hasOffer && permissionBanners}
      {rider && !isShort && <ZoneMap />}
      <StopPlan />
      <OrderQueue onDuty={onDuty} />
      {hasOffer && permissionBanners}
      {rider && isShort && <ZoneMap />}
    </Screen>
  );
}
