import { once } from 'node:events';

import WebSocket from 'ws';

import type { TestServer } from './server';

/** Calls the server with injected requests, as the holder of `token`. A FormData goes as multipart. */
export function clientOf(server: TestServer, token?: string) {
  async function call(method, url: string, payload?, headers = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await server.app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = String(reply.headers['content-type']).includes('json');
    const body = isJson ? reply.json() : reply.rawPayload;
    return { status: reply.statusCode, headers: reply.headers, body, code: body.error?.code };
  }
  return {
    call,
    get: (url: string, headers?) => call('GET', url, undefined, headers),
    post: (url: string, payload?, headers?) => call('POST', url, payload, headers),
    put: (url: string, payload?, headers?) => call('PUT', url, payload, headers),
  };
}

/** Opens a socket, says hello, and waits until the server is ready or has closed it. */
export async function openSocket(server: { url: string }, hello: object) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
  const events: any[] = [];
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  const send = (event: unknown) => socket.send(JSON.stringify(event));
  await once(socket, 'open');
  send({ type: 'hello', ...hello });
  await Promise.race([once(socket, 'message'), closed]);
  const received = (type: string) => events.filter((event) => event.type === type);
  return { socket, events, received, send, closed };
}
