import { LINK_LIFE_H, textSchema } from '@pannier/domain';
import * as z from 'zod';

import { batchedLookup, type Sql } from '../database';
import { ApiError, notFound } from '../http';

export const linkParamsSchema = z.object({ token: textSchema(100) });

interface LinkedOrder {
  id: string;
  /** Set while the order is active. */
  carrierId: string | null;
}

type Link = LinkedOrder & { token: string; works: boolean };

function lookUpLinks(sql: Sql, tokens: string[]): Promise<Link[]> {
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

export function createLinkFinder(sql: Sql): (token: string) => Promise<Link | undefined> {
  return batchedLookup('token', (tokens) => lookUpLinks(sql, tokens));
}

/** The order of a link that still works. A wrong link gets 404; an expired or erased one, 410. */
export function orderBehind(link: Link | undefined): LinkedOrder {
  if (!link) throw notFound('order');
  if (!link.works) throw new ApiError(410, 'link_expired', 'This link has expired.');
  return link;
}

export async function followLink(sql: Sql, token: string): Promise<LinkedOrder> {
  return orderBehind((await lookUpLinks(sql, [token]))[0]);
}
