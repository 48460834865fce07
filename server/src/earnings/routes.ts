import {
  earningsSchema,
  historyQuerySchema,
  historySchema,
  pageQuerySchema,
  payoutRequestSchema,
  payoutSchema,
} from '@pannier/domain';

import { caller } from '../auth';
import { type App, idParamsSchema, writeOnce } from '../http';
import { readHistory } from './history';
import { readPayout, requestPayout } from './payouts';
import { readStatement } from './statement';
import { inSnapshot } from './viewpoint';

const config = { access: 'rider' } as const;

export function registerEarningsRoutes(app: App): void {
  const payoutsAvailable = Boolean(app.gateways.payout);

  app.get(
    '/earnings',
    {
      config,
      schema: {
        summary: "Today's total, the balance and a page of transactions",
        querystring: pageQuerySchema,
        response: { 200: earningsSchema },
      },
    },
    (request) =>
      inSnapshot(app.db, caller(request).accountId, async (sql, viewpoint) => ({
        ...(await readStatement(sql, viewpoint, request.query.before)),
        payoutsAvailable,
      })),
  );

  app.get(
    '/history',
    {
      config,
      schema: {
        summary: 'The deliveries of a day, week or month, with their summary',
        querystring: historyQuerySchema,
        response: { 200: historySchema },
      },
    },
    (request) =>
      inSnapshot(app.db, caller(request).accountId, (sql, viewpoint) =>
        readHistory(sql, viewpoint, request.query),
      ),
  );

  app.post(
    '/payouts',
    {
      config,
      schema: {
        summary: 'Take an instant payout',
        body: payoutRequestSchema,
        response: { 200: payoutSchema },
      },
    },
    (request) =>
      writeOnce(request, (tx) =>
        requestPayout(
          tx,
          { ...request.body, riderId: caller(request).accountId },
          payoutsAvailable,
        ),
      ),
  );

  app.get(
    '/payouts/:id',
    {
      config,
      schema: {
        summary: 'How a payout stands',
        params: idParamsSchema,
        response: { 200: payoutSchema },
      },
    },
    (request) => readPayout(app.db, caller(request).accountId, request.params.id),
  );
}
