import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { type RelayCall, relayCallSchema } from '@pannier/domain';

import { caller } from '../auth';
import type { Sql } from '../database';
import type { CallRequest } from '../gateways';
import { ApiError, type App, callOnce, idempotencyKey, idParamsSchema, notFound } from '../http';
import { refusal } from '../orders/refusals';
import { toE164 } from '../phoneNumbers';

// Each call costs the operator a relay session.
const CALLS_PER_RIDER_MINUTE = 10;
// Shorter than the app waits, so that a hanging relay is not taken for a lost signal.
const RELAY_WAIT_MS = 7000;

interface CallRow {
  riderPhone: string;
  customerPhone: string | null;
  country: string;
  endedAt: string | null;
}

async function callFor(sql: Sql, riderId: string, orderId: string): Promise<CallRequest> {
  const row = await sql.first<CallRow>(
    `SELECT riders.phone AS rider_phone, customer_phone, country, ended_at
       FROM orders JOIN riders ON riders.id = rider_id JOIN zones ON zones.id = orders.zone_id
      WHERE orders.id = $1 AND rider_id = $2 AND state <> 'offered'`,
    [orderId, riderId],
  );
  if (!row) throw notFound('order');
  if (row.endedAt) throw refusal('order_ended');
  const customerPhone = row.customerPhone && toE164(row.customerPhone, row.country);
  if (!customerPhone) {
    throw new ApiError(409, 'no_customer_phone', 'This order has no phone number to call.');
  }
  return { orderId, riderPhone: row.riderPhone, customerPhone };
}

async function askRelay({ gateways, log }: App, id: string, call: CallRequest): Promise<RelayCall> {
  if (!gateways.call)
    throw new ApiError(409, 'call_unavailable', 'Calling customers is not set up.');
  const relay = await Promise.race([
    gateways.call.connect(id, call).catch((err) => log.warn({ err }, 'the call relay failed')),
    sleep(RELAY_WAIT_MS, undefined, { ref: false }),
  ]);
  // The app would try a 5xx twice more, with the rider standing at the door.
  if (!relay)
    throw new ApiError(424, 'call_failed', 'The call service is not answering right now.');
  return relay;
}

export function registerCalls(app: App): void {
  app.post(
    '/orders/:id/call',
    {
      config: { access: 'rider', rateLimit: { max: CALLS_PER_RIDER_MINUTE } },
      schema: {
        summary: 'Get a relay number that rings the customer',
        params: idParamsSchema,
        response: { 200: relayCallSchema },
      },
    },
    (request) => {
      async function connect(): Promise<RelayCall> {
        const call = await callFor(app.db, caller(request).accountId, request.params.id);
        return askRelay(app, idempotencyKey(request) ?? randomUUID(), call);
      }
      return callOnce(request, connect, request.params.id);
    },
  );
}
