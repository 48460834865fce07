import proxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';

import { createFront } from '../front/front';
import { gatewayReceiver } from '../gateways/receiver';
import type { Bench } from '../workbench/bench';
import { workbenchRoutes } from '../workbench/routes';

const WORKBENCH_PATH = '/workbench';
export const GATEWAYS_PATH = '/gateways';

/** Puts the workbench, the stand-in gateways and the app from Metro on one origin. */
export async function buildWorkbench(
  bench: Bench,
  { metroUrl, secret }: { metroUrl: string; secret: string },
): Promise<FastifyInstance> {
  const front = await createFront(bench.serverUrl);
  await front.register(gatewayReceiver, { ...bench, secret, prefix: GATEWAYS_PATH });
  await front.register(workbenchRoutes, { ...bench, prefix: WORKBENCH_PATH });
  await front.register(proxy, {
    upstream: metroUrl,
    websocket: true,
    destroyAgent: true,
    // In a frame `/` is the app's Home. In a tab it leads to the workbench.
    async preHandler({ url, headers }, reply) {
      if (url === '/' && headers['sec-fetch-dest'] !== 'iframe') {
        await reply.redirect(`${WORKBENCH_PATH}/`);
      }
    },
  });
  return front;
}
