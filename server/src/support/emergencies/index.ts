import { DONE, doneSchema, emergencySchema, ticketSchema } from '@pannier/domain';

import { caller } from '../../auth';
import { type App, writeOnce } from '../../http';
import { readTicket } from '../tickets';
import { raiseAlert, reportSafe } from './alerts';
import { registerOnCall } from './onCall';

const config = { access: 'rider', rateLimit: false } as const;

export function registerEmergencies(app: App): void {
  registerOnCall(app);

  app.post(
    '/emergency',
    {
      config,
      schema: {
        summary: "Alert support, or update the rider's open alert",
        body: emergencySchema,
        response: { 200: ticketSchema },
      },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        const ticket = await raiseAlert(tx, caller(request).accountId, request.body);
        return readTicket(tx, ticket.id);
      }),
  );

  app.post(
    '/emergency/safe',
    {
      config,
      schema: { summary: 'Tell support that the rider is safe', response: { 200: doneSchema } },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        await reportSafe(tx, caller(request).accountId);
        return DONE;
      }),
  );
}
