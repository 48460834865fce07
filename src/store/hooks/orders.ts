import type { Order } from '@pannier/domain';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { ordersApi } from '../api/ordersApi';
import { refreshOrders } from '../api/refresh';
import { type Failure, isRefusal, toFailure } from '../failure';
import {
  type OrderEnding,
  selectActiveOrders,
  selectEnding,
  selectOrder,
  selectOrders,
} from '../orders/selectors';
import { useAppDispatch, useAppSelector } from './store';

export interface OrdersView {
  orders: Order[];
  /** No list has come yet, from the server or from the disk. */
  isLoading: boolean;
  /** Set only while there is no list to show. */
  error: Failure | undefined;
  refresh: () => Promise<void>;
}

export type OrderView =
  | { status: 'live'; order: Order }
  | { status: 'ended'; ending: OrderEnding }
  | { status: 'unavailable'; message: string }
  | { status: 'loading' }
  | { status: 'failed'; error: Failure; retry: () => void };

const selectListRequest = ordersApi.endpoints.getOrders.select();

export function useOrders(): OrdersView {
  const dispatch = useAppDispatch();
  const orders = useAppSelector(selectOrders);
  const hasList = useAppSelector((state) => state.orders.listed) || orders.length > 0;
  const error = useAppSelector((state) => (hasList ? undefined : selectListRequest(state).error));
  const refresh = useCallback(() => dispatch(refreshOrders()), [dispatch]);
  return { orders, isLoading: !hasList && !error, error: error && toFailure(error), refresh };
}

export function useActiveOrders(): Order[] {
  return useAppSelector(selectActiveOrders);
}

/** An order that the phone does not know is asked for, and the server says why it is gone. */
export function useOrder(orderId: string): OrderView {
  const order = useAppSelector((state) => selectOrder(state, orderId));
  const ending = useAppSelector((state) => selectEnding(state, orderId), shallowEqual);
  const expired = useAppSelector((state) => state.orders.lastNews[orderId]?.expired);
  const { error, isFetching, refetch } = ordersApi.useGetOrderQuery(orderId, {
    skip: Boolean(order ?? ending ?? expired),
    refetchOnMountOrArgChange: true,
  });

  if (order) return { status: 'live', order };
  if (ending) return { status: 'ended', ending };
  if (expired) return { status: 'unavailable', message: 'This offer has expired.' };
  if (!error || isFetching) return { status: 'loading' };
  const cause = toFailure(error);
  if (isRefusal(cause)) return { status: 'unavailable', message: cause.message };
  return { status: 'failed', error: cause, retry: refetch };
}
