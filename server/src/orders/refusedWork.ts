import type { RefusedWork } from '@pannier/domain';

import type { Transaction } from '../database';
import { ApiError, notFound } from '../http';
import { savePhoto } from '../photos';
import { onceAccepted } from './queries';
import { holdOrder, type OrderRow } from './rows';

// Far more than one order has steps; it bounds the photos that one rider can store.
const MAX_REPORTS_PER_ORDER = 50;

export interface RefusedWorkReport extends RefusedWork {
  riderId: string;
  orderId: string;
  jpeg?: Buffer | undefined;
}

/** Keeps a step of a held order once, however often it is reported. A repeat may add its photo. */
export async function keepRefusedWork(
  tx: Transaction,
  order: OrderRow,
  report: RefusedWorkReport,
): Promise<void> {
  const { orderId, riderId, state, reason, at } = report;
  // A phone that syncs late must not bring back the door of a customer who has been erased.
  const { lat, lng, note, jpeg } = order.customerErasedAt ? {} : report;
  const kept = await tx.first<{ id: string; photoId: string | null }>(
    `INSERT INTO refused_work (order_id, rider_id, state, reason, at, lat, lng, note)
     SELECT $1, $2, $3, $4, $5, $6, $7, nullif($8, '')
      WHERE (SELECT count(*) FROM refused_work WHERE order_id = $1 AND rider_id = $2) < $9
     ON CONFLICT (order_id, rider_id, state, at)
       DO UPDATE SET note = coalesce(refused_work.note, excluded.note)
     RETURNING id, photo_id`,
    [orderId, riderId, state, reason, at, lat, lng, note, MAX_REPORTS_PER_ORDER],
  );
  if (!kept) {
    throw new ApiError(409, 'too_many_reports', 'Support already has your reports of this order.');
  }
  if (!jpeg || kept.photoId) return;
  await tx.run('UPDATE refused_work SET photo_id = $2 WHERE id = $1', [
    kept.id,
    await savePhoto(tx, orderId, riderId, jpeg),
  ]);
}

/** The phone hands over work that it had to take out of its queue. */
export async function reportRefusedWork(tx: Transaction, report: RefusedWorkReport): Promise<void> {
  const order = await holdOrder(tx, report.orderId);
  if (!(await onceAccepted(tx, report.riderId, report.orderId))) throw notFound('order');
  await keepRefusedWork(tx, order, report);
}
