import serveFiles from '@fastify/static';

import { createFront } from '../../../dev/front/front';
import { APP_DIR } from './builds';

/** Serves the exported app on a free port, with this server behind it. */
export async function serveApp(serverUrl: string, folder = APP_DIR) {
  const front = await createFront(serverUrl);
  await front.register(serveFiles, { root: folder, decorateReply: false });
  // A page on which the handset can be set up before the app starts.
  front.get('/blank', (_request, reply) => reply.type('text/html').send(''));
  front.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html', folder));
  const url = await front.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => front.close() };
}
