import { LINK_LIFE_H, textSchema } from '@pannier/domain';
import * as z from 'zod';

import type { Sql } from '../database';
import { ApiError, notFound } from '../http';

export const linkParamsSchema = z.object({ token: textSchema(100) });

interface LinkedOrder {
  id: string;
  /** Set while the order is active. */
  carrierId: string | null;
}

export type Link = LinkedOrder & { token: string; works: boolean };

export function lookUpLinks(sql: Sql, tokens: string[]): Promise<Link[]> {
  return sql.rows(
    `SELECT id, CASE WHEN is_active(state) THEN rider_id END AS carrier_id,
            tracking_token AS token, ${LINK_WORKS} AS works
       FROM orders WHERE tracking_token = ANY ($1)`,
    [tokens],
  );
}

/** True for a row of `orders` whose customer can still follow it and be told of it. */
export const LINK_WORKS = `(
  customer_erased_at IS NULL
  AND coalesce(ended_at, now()) > now() - interval '${LINK_LIFE_H} hours'
)`;

/** The order of a link that still works. A wrong link gets 404; an expired or erased one, 410. */
export function orderBehind(link: Link | undefined): LinkedOrder {
  if (!link) throw notFound('order');
  if (!link.works) throw new ApiError(410, 'link_expired', 'This link has expired.');
  return link;
}

export async function followLink(sql: Sql, token: string): Promise<LinkedOrder> {
  return orderBehind((await lookUpLinks(sql, [token]))[0]);
}
