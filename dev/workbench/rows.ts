import type { OrderState } from '@pannier/domain';

import type { Sql } from '../../server/src/database';

const ROWS_SHOWN = 20;
// A rider's seeded past would bury what has really happened.
const NOT_SEEDED = "platform_ref NOT LIKE 'PAST-%'";

export interface OrderRow {
  id: string;
  platformRef: string;
  state: OrderState;
  riderId: string | null;
  rider: string | null;
  storeName: string;
  customerId: string;
  customerFirstName: string;
  deliveryPin: string;
  trackingToken: string;
}

export interface Rows {
  orders: OrderRow[];
  events: {
    id: number;
    platformRef: string;
    storeName: string;
    state: string;
    at: string;
    receivedAt: string;
  }[];
  tickets: { id: string; rider: string; category: string; state: string; createdAt: string }[];
  deletions: { id: string; rider: string; state: string; requestedAt: string }[];
}

/** The newest rows of the tables that show what the app has done. */
export async function readRows(sql: Sql): Promise<Rows> {
  const newest = <Row>(query: string): Promise<Row[]> => sql.rows(`${query} LIMIT ${ROWS_SHOWN}`);
  return {
    orders: await newest(
      `SELECT o.id, platform_ref, state, rider_id, display_name AS rider, store_name,
              customer_id, customer_first_name, delivery_pin, tracking_token
         FROM orders o LEFT JOIN riders r ON r.id = rider_id
        WHERE ${NOT_SEEDED} ORDER BY is_active(state) DESC, o.created_at DESC`,
    ),
    events: await newest(
      `SELECT e.id, platform_ref, store_name, e.state, at, received_at
         FROM status_events e JOIN orders o ON o.id = order_id
        WHERE ${NOT_SEEDED} ORDER BY e.id DESC`,
    ),
    tickets: await newest(
      `SELECT t.id, display_name AS rider, category, state, t.created_at
         FROM support_tickets t JOIN riders r ON r.id = rider_id ORDER BY number DESC`,
    ),
    deletions: await newest(
      `SELECT r.id, display_name AS rider, state, requested_at
         FROM deletion_requests JOIN riders r ON r.id = rider_id ORDER BY requested_at DESC`,
    ),
  };
}
