import type { CaseFile, CaseOrder, InboxTicket, Sighting } from '@pannier/domain';

import type { Sql } from '../../database';
import { readBalance } from '../../earnings';
import { readRider } from '../../riders';
import { readTrail } from '../audit';
import { readTicket, ticketsOfRider } from '../tickets';

const OTHER_TICKETS = 5;

/** Where the riders of these tickets are. A closed ticket is no reason to follow anyone. */
export function readPositions(
  sql: Sql,
  ticketIds: string[],
): Promise<{ ticketId: string; position: Sighting }[]> {
  return sql.rows(
    `SELECT id AS ticket_id, json_build_object('lat', lat, 'lng', lng, 'at', at) AS position
       FROM support_tickets JOIN rider_positions USING (rider_id)
      WHERE id = ANY ($1) AND state <> 'closed' AND lat IS NOT NULL`,
    [ticketIds],
  );
}

function readOrders(sql: Sql, { id, riderId, orderId, state }: InboxTicket): Promise<CaseOrder[]> {
  return sql.rows(
    `SELECT id, platform_ref, state, rider_id, store_name, store_address, store_lat, store_lng,
            drop_address, drop_lat, drop_lng, customer_first_name, customer_phone,
            customer_erased_at, notes, items, urgent, due_at, base_pay, currency,
            (SELECT json_agg(json_build_object('state', state, 'at', corrected_at, 'note', note)
                             ORDER BY id)
               FROM status_events WHERE order_id = orders.id) AS events,
            (SELECT json_build_object('at', orders.ended_at, 'note', note, 'photoId', photo_id,
                                      'byPin', pin_entered IS NOT NULL)
               FROM proofs_of_delivery WHERE order_id = orders.id) AS proof,
            ARRAY(SELECT json_build_object('id', id, 'state', state, 'at', at, 'note', note,
                                           'photoId', photo_id)
                    FROM refused_work WHERE order_id = orders.id AND rider_id = $1
                   ORDER BY received_at) AS refused_work,
            (SELECT json_build_object('stars', stars, 'feedback', feedback)
               FROM ratings WHERE order_id = orders.id) AS rating,
            (SELECT coalesce(sum(amount), 0) FROM transactions
              WHERE order_id = orders.id AND rider_id = $1 AND status = 'completed') AS paid
       FROM orders
      WHERE id IN (
        SELECT $2::uuid
        UNION SELECT order_id FROM agent_actions WHERE ticket_id = $4
        UNION SELECT id FROM orders WHERE $3 AND rider_id = $1 AND ended_at IS NULL AND is_active(state)
      )
      ORDER BY id IS DISTINCT FROM $2, due_at`,
    [riderId, orderId, state !== 'closed', id],
  );
}

export async function readCaseFile(sql: Sql, ticketId: string): Promise<CaseFile> {
  const ticket = await readTicket(sql, ticketId);
  const [rider, balance, payout, [live], alertPosition, orders, trail, tickets] = await Promise.all(
    [
      readRider(sql, ticket.riderId),
      readBalance(sql, ticket.riderId),
      sql.first<CaseFile['payout']>(
        `SELECT payouts.id, amount, fee, status, provider_ref, failure_reason, requested_at
         FROM support_tickets ticket JOIN payouts ON payouts.id = payout_id WHERE ticket.id = $1`,
        [ticketId],
      ),
      readPositions(sql, [ticketId]),
      sql.first<Sighting>(
        'SELECT lat, lng, fix_at AS at FROM emergency_alerts WHERE ticket_id = $1 AND lat IS NOT NULL',
        [ticketId],
      ),
      readOrders(sql, ticket),
      readTrail(sql, ticketId),
      ticketsOfRider(sql, ticket.riderId, OTHER_TICKETS + 1),
    ],
  );
  return {
    ticket,
    rider,
    balance,
    payout: payout ?? null,
    position: live?.position ?? null,
    alertPosition: alertPosition ?? null,
    orders,
    trail,
    otherTickets: tickets.filter(({ id }) => id !== ticket.id).slice(0, OTHER_TICKETS),
  };
}
