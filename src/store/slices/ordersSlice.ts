import { hasEnded, type Order } from '@pannier/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

/** All that the phone remembers of an order that is over, and only until the app closes. */
export type Ending = Pick<Order, 'state' | 'storeName' | 'basePay' | 'currency'>;

/** The last news of an order, which outlives the order so that older news cannot bring it back. */
interface LastNews {
  version: number;
  /** The value of `newsCount` when it came. */
  count: number;
  ending?: Ending;
  expired?: boolean;
}

interface OrdersState {
  /** Offers and active orders, as the server last told them. */
  known: Record<string, Order>;
  lastNews: Record<string, LastNews>;
  newsCount: number;
  /** False until a list has come from the server or the disk. */
  listed: boolean;
  /** Offers whose Accept is under way. Their deadline is the server's to judge. */
  acceptingIds: string[];
  /** Orders are ranked when one changes, so that no card moves under a finger by itself. */
  rankedAtMs: number;
}

interface News {
  orders: Order[];
  /** The value of `newsCount` when the request left. Whatever came since is newer. */
  askedAtCount?: number;
}

const initialState: OrdersState = {
  known: {},
  lastNews: {},
  newsCount: 0,
  listed: false,
  acceptingIds: [],
  rankedAtMs: 0,
};

export function endingOf({ state, storeName, basePay, currency }: Order): Ending {
  return { state, storeName, basePay, currency };
}

function drop(state: OrdersState, { id, version }: Order, why?: Partial<LastNews>): void {
  delete state.known[id];
  state.lastNews[id] = { version, count: ++state.newsCount, ...why };
}

function take(state: OrdersState, order: Order, askedAtCount = 0): void {
  const last = state.lastNews[order.id];
  if (last && order.version < last.version) return;
  if (last && order.version === last.version && last.count > askedAtCount) return;
  if (hasEnded(order.state)) return drop(state, order, { ending: endingOf(order) });

  const known = state.known[order.id];
  // Leaving an unchanged order as it is saves a redraw and a write on every refresh.
  if (known?.version === order.version) known.distanceToStoreM = order.distanceToStoreM;
  else state.known[order.id] = order;
  state.lastNews[order.id] = { version: order.version, count: ++state.newsCount };
}

export const ordersSlice = createSlice({
  name: 'orders',
  initialState,
  reducers: {
    ordersReceived(state, { payload }: PayloadAction<News>) {
      for (const order of payload.orders) take(state, order, payload.askedAtCount);
    },
    /** The whole list: what it lacks is gone, unless it was heard of after the request left. */
    ordersListed(state, { payload: { orders, askedAtCount = 0 } }: PayloadAction<News>) {
      const listedIds = new Set(orders.map(({ id }) => id));
      for (const order of Object.values(state.known)) {
        const heardSince = (state.lastNews[order.id]?.count ?? 0) > askedAtCount;
        if (!listedIds.has(order.id) && !heardSince) drop(state, order);
      }
      for (const order of orders) take(state, order, askedAtCount);
      state.listed = true;
    },
    offerGone(state, { payload }: PayloadAction<{ orderId: string; expired?: boolean }>) {
      const order = state.known[payload.orderId];
      if (order?.state === 'offered') drop(state, order, { expired: payload.expired });
    },
    /** Rules out older news of an order, without saying that it is still the rider's. */
    versionSeen({ lastNews }, { payload: { id, version } }: PayloadAction<Order>) {
      if (version > (lastNews[id]?.version ?? 0)) lastNews[id] = { version, count: 0 };
    },
    orderLost(state, { payload }: PayloadAction<string>) {
      const order = state.known[payload];
      if (order) drop(state, order);
    },
    ordersRanked(state, { payload }: PayloadAction<number>) {
      state.rankedAtMs = payload;
    },
    acceptStarted(state, { payload }: PayloadAction<string>) {
      state.acceptingIds.push(payload);
    },
    acceptSettled(state, { payload }: PayloadAction<string>) {
      state.acceptingIds = state.acceptingIds.filter((id) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {
  ordersReceived,
  ordersListed,
  offerGone,
  orderLost,
  versionSeen,
  ordersRanked,
  acceptStarted,
  acceptSettled,
} = ordersSlice.actions;
