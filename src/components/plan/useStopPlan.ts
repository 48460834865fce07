import {
  compareSchedules,
  estimateRide,
  isActive,
  legalSequences,
  MINUTE_MS,
  type Order,
  type PlannedStop,
  type Point,
  scheduleStops,
  SECOND_MS,
  type StopPlan,
  stopsOf,
  type Vehicle,
} from '@pannier/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useStore } from 'react-redux';

import {
  type RootState,
  selectLatestFix,
  useActiveOrders,
  useRider,
  useServerClock,
} from '@/src/store';
import { useGetStopPlanQuery } from '@/src/store/api/routesApi';

export interface OrderStop extends PlannedStop {
  order: Order;
}

/** The server's plan, or null unless these hold an active order and another order or offer. */
export function useServerPlan(orders: Order[]): { plan?: StopPlan; loading: boolean } | null {
  const needed = orders.length > 1 && orders.some(({ state }) => isActive(state));
  const versions = orders
    .map(({ id, version }) => `${id} ${version}`)
    .sort()
    .join();
  const { data, isFetching } = useGetStopPlanQuery(needed ? versions : skipToken, {
    pollingInterval: MINUTE_MS,
  });
  return needed ? { plan: data, loading: isFetching } : null;
}

function estimatePlan(
  orders: Order[],
  from: Point | null,
  vehicle: Vehicle,
  nowMs: number,
): PlannedStop[] {
  const [best = []] = legalSequences(orders)
    .map((stops) =>
      scheduleStops(
        stops,
        (before, { point }) =>
          estimateRide(before?.point ?? from ?? point, point, vehicle).durationS,
        nowMs,
      ),
    )
    .sort(compareSchedules);
  return best.map(({ stop: { orderId, kind }, arrivalS, lateS }) => ({
    orderId,
    kind,
    lateS,
    etaAt: new Date(nowMs + arrivalS * SECOND_MS).toISOString(),
  }));
}

/** The stops still to make, in order. With no plan from the server, the phone makes its own. */
export function useStopPlan(): OrderStop[] {
  const orders = useActiveOrders();
  const vehicle = useRider()?.vehicleType ?? 'bike';
  const store = useStore<RootState>();
  const now = useServerClock();
  const toMake = orders.flatMap(stopsOf);
  const planned = (useServerPlan(orders)?.plan?.stops ?? []).filter((stop) =>
    toMake.some(({ orderId, kind }) => orderId === stop.orderId && kind === stop.kind),
  );
  const stops =
    planned.length === toMake.length
      ? planned
      : estimatePlan(orders, selectLatestFix(store.getState()), vehicle, now());
  return stops.flatMap((stop) =>
    orders.filter(({ id }) => id === stop.orderId).map((order) => ({ ...stop, order })),
  );
}
