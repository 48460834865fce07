import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';

import type {
  CallRequest,
  PayoutGateway,
  PayoutRequest,
  Push,
  Sms,
} from '../../server/src/gateways';
import type { Inbox } from './inbox';

// From a range that is kept for fiction.
const RELAY_NUMBER = '+442079460123';

export interface ReceiverOptions {
  secret: string;
  inbox: Inbox;
  payouts: PayoutGateway;
}

/** The operator's four endpoints, which the server calls through its production adapters. */
export async function gatewayReceiver(
  receiver: FastifyInstance,
  { secret, inbox, payouts }: ReceiverOptions,
): Promise<void> {
  const webhook = new Webhook(secret);
  const idOf = (request: FastifyRequest): string => String(request.headers['webhook-id']);

  receiver.addHook('preHandler', async ({ body, headers }, reply) => {
    try {
      webhook.verify(JSON.stringify(body), headers as Record<string, string>);
    } catch {
      await reply.code(401).send();
    }
  });

  receiver.post<{ Body: Sms }>('/sms', async (request) => {
    inbox.add({ id: idOf(request), kind: 'sms', title: '', ...request.body });
    return {};
  });

  receiver.post<{ Body: Push }>('/push', async (request) => {
    const { recipient: to, kind: tag, title, body: text, url } = request.body;
    inbox.add({ id: idOf(request), kind: 'push', to, tag, title, text, url });
    return {};
  });

  receiver.post<{ Body: CallRequest }>('/call', async (request) => {
    const { riderPhone, customerPhone: to } = request.body;
    const text = `${RELAY_NUMBER} now puts ${riderPhone} through.`;
    inbox.add({ id: idOf(request), kind: 'relay', to, title: '', text });
    return { dialNumber: RELAY_NUMBER };
  });

  receiver.post<{ Body: PayoutRequest }>('/payout', (request) => payouts.pay(request.body));
}
