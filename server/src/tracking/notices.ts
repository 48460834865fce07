import {
  type CustomerPushKind,
  type NoticeFacts,
  type NoticeWording,
  wordNotice,
} from '@pannier/domain';

import { batched, type Sql, type Transaction, UNHURRIED } from '../database';
import type { App } from '../http';
import { toE164 } from '../phoneNumbers';
import { LINK_WORKS } from './links';
import { RIDER_FIRST_NAME } from './rows';

// Enough to clear a city's backlog soon after a gateway comes back.
const SENDS_AT_ONCE = 64;

interface NoticeKey {
  orderId: string;
  kind: CustomerPushKind;
}

interface NoticeRow extends NoticeKey, NoticeFacts {
  customerId: string;
  customerPhone: string | null;
  country: string;
  trackingToken: string;
  waitEndsAt: string | null;
}

/** Sends a notice, or gives nothing where this channel cannot reach its customer. */
type Channel = (
  id: string,
  notice: NoticeRow & NoticeWording & { url: string },
) => Promise<void> | undefined;

/** Tells the customer that their rider cannot reach them, and waits at the door until `endsAt`. */
export async function startCustomerWait(
  tx: Transaction,
  orderId: string,
  endsAt: string,
): Promise<void> {
  await tx.run(
    `INSERT INTO customer_notices (order_id, kind, wait_ends_at) VALUES ($1, 'rider_waiting', $2)
     ON CONFLICT DO NOTHING`,
    [orderId, endsAt],
  );
}

const NAMED_NOTICES = `
  json_to_recordset($1) AS named ("orderId" uuid, kind text)
  JOIN customer_notices notice ON (notice.order_id, notice.kind) = ("orderId", named.kind)`;

function readUnsent(sql: Sql, sentColumn: string, notices: NoticeKey[]): Promise<NoticeRow[]> {
  return sql.rows(
    `SELECT order_id, notice.kind, customer_id, customer_phone, country, tracking_token, store_name,
            ${RIDER_FIRST_NAME} AS rider_name, wait_ends_at,
            to_char(wait_ends_at AT TIME ZONE timezone, 'HH24:MI') AS wait_ends_clock
       FROM ${NAMED_NOTICES} JOIN orders ON orders.id = order_id
       JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = orders.zone_id
      WHERE ${sentColumn} IS NULL AND ${LINK_WORKS}`,
    [JSON.stringify(notices)],
  );
}

/** Both channels mark the same rows, so they lock them in one sequence. */
function markSent(sql: Sql, sentColumn: string, notices: NoticeKey[]): Promise<number> {
  return sql.run(
    `UPDATE customer_notices SET ${sentColumn} = now()
      WHERE (order_id, kind) IN (
        SELECT order_id, notice.kind FROM ${NAMED_NOTICES} ORDER BY 1, 2 FOR NO KEY UPDATE OF notice
      )`,
    [JSON.stringify(notices)],
  );
}

function serveChannel(app: App, name: string, sentColumn: string, send: Channel): void {
  const { db, jobs, settings } = app;
  const read = batched((notices: NoticeKey[]) => readUnsent(db.hot, sentColumn, notices));
  const mark = batched((notices: NoticeKey[]) => markSent(db, sentColumn, notices), UNHURRIED);
  jobs.handle<NoticeKey>(
    `notice.${name}`,
    async ({ key, payload }) => {
      const { orderId, kind } = payload;
      const row = (await read(payload)).find(
        (each) => each.orderId === orderId && each.kind === kind,
      );
      if (!row) return;
      const url = `${settings.PUBLIC_URL}/t/${row.trackingToken}`;
      const sending = send(`${name}_${key}`, { ...row, ...wordNotice(kind, row), url });
      if (!sending) return;
      await sending;
      await mark(payload);
    },
    SENDS_AT_ONCE,
  );
}

/** Sends the notices that triggers record, for as long as their link works. */
export function registerNotices(app: App): void {
  const { gateways } = app;
  serveChannel(app, 'push', 'sent_at', (id, notice) => {
    const { customerId, kind, orderId, title, body, url, waitEndsAt } = notice;
    const expiry = waitEndsAt && { expiresAt: waitEndsAt };
    return gateways.push?.send(id, {
      recipient: customerId,
      kind,
      orderId,
      title,
      body,
      url,
      ...expiry,
    });
  });
  serveChannel(app, 'sms', 'texted_at', (id, { customerPhone, country, body, url }) => {
    const to = customerPhone && toE164(customerPhone, country);
    return to ? gateways.sms?.send(id, { to, text: `${body} ${url}` }) : undefined;
  });
}
