import type { Sql } from '../database';

/** Adds up a group of `transactions` into the columns of a `Pay`. */
export const PAY_SUMS = `
  coalesce(sum(amount) FILTER (WHERE type = 'delivery'), 0) AS base,
  coalesce(sum(amount) FILTER (WHERE type = 'tip'), 0) AS tips,
  coalesce(sum(amount) FILTER (WHERE type = 'bonus'), 0) AS bonuses`;

const BALANCE = 'SELECT available FROM balances WHERE rider_id = $1';

export async function readBalance(sql: Sql, riderId: string): Promise<number> {
  return (await sql.first<{ available: number }>(BALANCE, [riderId]))?.available ?? 0;
}

/** Gives the balance, which nobody else can change until the transaction ends. */
export async function holdBalance(tx: Sql, riderId: string): Promise<number> {
  const held = await tx.first<{ available: number }>(`${BALANCE} FOR NO KEY UPDATE`, [riderId]);
  return held?.available ?? 0;
}

export interface Adjustment {
  riderId: string;
  /** Signed, and never 0. Taking money back may leave the balance below zero. */
  amount: number;
  orderId?: string | null | undefined;
}

/** Changes the balance but no day's total. Gives the row's id, to keep beside the reason. */
export async function addAdjustment(tx: Sql, adjustment: Adjustment): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO transactions (rider_id, type, amount, order_id)
     VALUES ($1, 'adjustment', $2, $3) RETURNING id`,
    [adjustment.riderId, adjustment.amount, adjustment.orderId],
  );
  return id;
}
