import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { WORKBENCH_DIR } from '../paths';
import type { Bench } from './bench';
import { type Command, commands } from './commands';

/** The workbench's page and its commands. */
export async function workbenchRoutes(front: FastifyInstance, bench: Bench): Promise<void> {
  front.setErrorHandler((error: Error, _request, reply) =>
    reply.code(400).send(error instanceof z.ZodError ? error.issues[0]?.message : error.message),
  );
  for (const [name, run] of Object.entries<Command<never, unknown>>(commands)) {
    front.post(`/commands/${name}`, async ({ body }) => ({
      result: await run(bench, body as never),
    }));
  }
  await front.register(serveFiles, { root: WORKBENCH_DIR, decorateReply: false });
}
