import {
  type Done,
  doneSchema,
  type Order,
  orderListSchema,
  orderSchema,
  type Proof,
} from '@pannier/domain';
import type { UnknownAction } from '@reduxjs/toolkit';

import { ordersListed, ordersReceived } from '../slices/ordersSlice';
import type { AppThunk } from '../store';
import { api, thunkQuery } from './api';
import { type ApiRequest, callServer } from './transport';

/**
 * Replies, socket events and the disk meet in the orders slice, which keeps the newest. The query
 * cache gets no copy, so an order that the slice forgets is gone from the phone.
 */
function fetchNews<Reply>(
  request: ApiRequest<Reply>,
  toNews: (reply: Reply, askedAtCount: number) => UnknownAction,
): AppThunk<Promise<null>> {
  return async (dispatch, getState) => {
    const askedAtCount = getState().orders.newsCount;
    dispatch(toNews(await dispatch(callServer(request)), askedAtCount));
    return null;
  };
}

export const ordersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOrders: build.query<null, void>({
      queryFn: thunkQuery(() =>
        fetchNews({ url: '/orders', reply: orderListSchema }, ({ orders }, askedAtCount) =>
          ordersListed({ orders, askedAtCount }),
        ),
      ),
    }),
    getOrder: build.query<null, string>({
      queryFn: thunkQuery((id) =>
        fetchNews(
          { url: `/orders/${encodeURIComponent(id)}`, reply: orderSchema },
          (order, askedAtCount) => ordersReceived({ orders: [order], askedAtCount }),
        ),
      ),
      keepUnusedDataFor: 0,
    }),
    accept: build.mutation<Order, string>({
      query: (id) => ({ url: `/orders/${id}/accept`, method: 'POST', reply: orderSchema }),
    }),
    decline: build.mutation<Done, string>({
      query: (id) => ({ url: `/orders/${id}/decline`, method: 'POST', reply: doneSchema }),
    }),
    proveWithPin: build.mutation<Order, Proof>({
      query: (body) => ({ url: '/proof', method: 'POST', body, reply: orderSchema }),
    }),
  }),
});
