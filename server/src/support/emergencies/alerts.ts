import {
  DAY_MS,
  type Emergency,
  MINUTE_MS,
  SECOND_MS,
  type Sighting,
  trustedTime,
} from '@pannier/domain';

import type { Sql, Transaction } from '../../database';
import { recordAction } from '../audit';
import { addMessage, HELD_TICKET_COLUMNS, type HeldTicket, openTicket } from '../tickets';
import { scheduleOnCall } from './onCall';

const OLDEST_FIX_MS = 365 * DAY_MS;

/** A rider's open alert holds this occasion, until they are safe or the ticket is closed. */
const occasionOf = (riderId: string): string => `emergency:${riderId}`;

interface Situation {
  now: string;
  /** No tap can be older than the account. */
  createdAt: string;
  activeOrderId: string | null;
  lastSighting: Sighting | null;
}

/** An order that the dispatcher has locked is left out, since linking it would make the alert wait. */
function readSituation(sql: Sql, riderId: string): Promise<Situation> {
  return sql.one(
    `SELECT now(), created_at,
            (SELECT id FROM orders WHERE rider_id = $1 AND ended_at IS NULL AND is_active(state)
              ORDER BY due_at LIMIT 1 FOR KEY SHARE SKIP LOCKED) AS active_order_id,
            (SELECT json_build_object('lat', lat, 'lng', lng, 'at', at) FROM rider_positions
              WHERE rider_id = $1 AND lat IS NOT NULL) AS last_sighting
       FROM riders WHERE id = $1`,
    [riderId],
  );
}

function sightingOf(
  { lat, lng, fixAgeS }: Emergency,
  raisedAt: string,
  now: string,
): Sighting | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  const ageMs = Math.min((fixAgeS ?? 0) * SECOND_MS, OLDEST_FIX_MS);
  const atMs = Math.min(Date.parse(raisedAt) - ageMs, Date.parse(now));
  return { lat, lng, at: new Date(atMs).toISOString() };
}

/** A tap sent again, perhaps with a better fix, belongs to its alert even once that has ended. */
function holdAlertOfTap(
  tx: Transaction,
  riderId: string,
  tappedAt: string,
): Promise<HeldTicket | undefined> {
  return tx.first(
    `SELECT ${HELD_TICKET_COLUMNS} FROM support_tickets JOIN emergency_alerts ON ticket_id = id
      WHERE rider_id = $1 AND tapped_at = $2 FOR UPDATE OF support_tickets`,
    [riderId, tappedAt],
  );
}

/** A tap after an agent's acknowledgement sounds again: things may have got worse. */
async function recordTap(
  tx: Transaction,
  ticket: HeldTicket,
  tappedAt: string,
  raisedAt: string,
  now: string,
): Promise<void> {
  const before =
    ticket.lastMessageId > 0
      ? await tx.first<{ acknowledgedAt: string | null }>(
          'SELECT acknowledged_at FROM emergency_alerts WHERE ticket_id = $1',
          [ticket.id],
        )
      : undefined;
  tx.queue(
    `INSERT INTO emergency_alerts (ticket_id, tapped_at, raised_at) VALUES ($1, $2, $3)
     ON CONFLICT (ticket_id) DO UPDATE SET tapped_at = $2, raised_at = $3, acknowledged_at = NULL`,
    [ticket.id, tappedAt, raisedAt],
  );
  const wasSounding = before?.acknowledgedAt === null;
  await Promise.all([
    wasSounding || scheduleOnCall(tx, ticket.id),
    addMessage(tx, ticket, {
      author: 'rider',
      text: before ? 'I pressed Emergency again.' : 'I pressed Emergency.',
      // However frantic the tapping, the thread gets one line a minute.
      ...(wasSounding && { clientId: `tap:${Math.floor(Date.parse(now) / MINUTE_MS)}` }),
    }),
  ]);
}

/** Opens the rider's alert, or updates the one that is open. */
export async function raiseAlert(
  tx: Transaction,
  riderId: string,
  tap: Emergency,
  orderId?: string | null,
): Promise<HeldTicket> {
  const [{ now, createdAt, activeOrderId, lastSighting }, known] = await Promise.all([
    readSituation(tx, riderId),
    holdAlertOfTap(tx, riderId, tap.at),
  ]);
  const raisedAt = trustedTime(tap, createdAt, now);
  let ticket = known;
  if (!ticket) {
    ticket = await openTicket(tx, {
      riderId,
      orderId: orderId ?? activeOrderId,
      category: 'emergency',
      subject: 'Emergency',
      occasion: occasionOf(riderId),
    });
    await recordTap(tx, ticket, tap.at, raisedAt, now);
  }

  const sighting = sightingOf(tap, raisedAt, now) ?? lastSighting;
  if (sighting) {
    tx.queue(
      `UPDATE emergency_alerts SET lat = $2, lng = $3, fix_at = $4
        WHERE ticket_id = $1 AND (fix_at IS NULL OR fix_at <= $4)`,
      [ticket.id, sighting.lat, sighting.lng, sighting.at],
    );
  }
  return ticket;
}

/** Ends the open alert, if there is one. It still sounds until an agent has looked at it. */
export async function reportSafe(tx: Transaction, riderId: string): Promise<void> {
  const ticket = await tx.first<HeldTicket>(
    `UPDATE support_tickets SET occasion = NULL WHERE occasion = $1 RETURNING ${HELD_TICKET_COLUMNS}`,
    [occasionOf(riderId)],
  );
  if (!ticket) return;
  await tx.run('UPDATE emergency_alerts SET safe_at = now() WHERE ticket_id = $1', [ticket.id]);
  await addMessage(tx, ticket, { author: 'rider', text: "I'm safe." });
}

/** Silences a held ticket's alert, if it has one that sounds. The agent thereby takes it. */
export async function acknowledgeAlert(
  tx: Transaction,
  ticket: HeldTicket,
  agentId: string,
): Promise<void> {
  const silenced = await tx.run(
    `UPDATE emergency_alerts SET acknowledged_at = now()
      WHERE ticket_id = $1 AND acknowledged_at IS NULL`,
    [ticket.id],
  );
  if (!silenced) return;
  await tx.run('UPDATE support_tickets SET agent_id = $2 WHERE id = $1', [ticket.id, agentId]);
  await recordAction(tx, ticket, agentId, { kind: 'acknowledge' });
}

/** After this, the rider's next tap opens a new alert. */
export async function endAlert(tx: Transaction, ticket: HeldTicket): Promise<void> {
  await tx.run('UPDATE support_tickets SET occasion = NULL WHERE id = $1 AND occasion = $2', [
    ticket.id,
    occasionOf(ticket.riderId),
  ]);
}
