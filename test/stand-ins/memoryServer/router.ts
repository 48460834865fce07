import { SERVER_TIME_HEADER } from '@pannier/domain';
import { type AxiosAdapter, AxiosError } from 'axios';

export interface Call {
  method: string;
  path: string;
  body: any;
  query: any;
  params: Record<string, string>;
  token?: string;
  idempotencyKey?: string;
}

/** Thrown by a handler to answer with the server's error shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details = {},
  ) {
    super(message);
  }
}

function bodyOf(data: unknown) {
  if (data instanceof FormData) return Object.fromEntries(data as any);
  return typeof data === 'string' ? JSON.parse(data) : undefined;
}

export function createRouter(admit: (call: Call) => void) {
  const routes: { pattern: RegExp; handler: (call: Call) => unknown }[] = [];
  const firstReplies = new Map<string, Promise<unknown>>();
  const calls: Call[] = [];

  async function answer(call: Call) {
    admit(call);
    const line = `${call.method} ${call.path}`;
    const route = routes.find(({ pattern }) => pattern.test(line));
    if (!route) throw new Refusal(404, 'not_found', 'This page could not be found.');
    const key = `${line} ${call.idempotencyKey}`;
    const handle = async () =>
      route.handler({ ...call, params: { ...route.pattern.exec(line)?.groups } });
    // A repeat waits for the first try, and runs only if that one was refused.
    const reply = firstReplies.get(key)?.catch(handle) ?? handle();
    if (call.idempotencyKey) firstReplies.set(key, reply);
    return reply;
  }

  const adapter: AxiosAdapter = async (config) => {
    const call = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      body: bodyOf(config.data),
      query: config.params ?? {},
      params: {},
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      idempotencyKey: config.headers.get('Idempotency-Key')?.toString(),
    };
    calls.push(call);
    const respond = (status: number, body: unknown) => {
      const headers = { [SERVER_TIME_HEADER]: String(Date.now()) };
      return { status, statusText: '', headers, config, data: JSON.stringify(body) };
    };
    try {
      return respond(200, await answer(call));
    } catch (error) {
      const { status, code, message, details } =
        error instanceof Refusal ? error : new Refusal(400, 'invalid_request', String(error));
      const response = respond(status, { error: { code, message, ...details } });
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
    }
  };

  const patternOf = (line: string) => new RegExp(`^${line.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return {
    adapter,
    /** Adds a route such as `GET /tickets/:id`. A later one wins over an earlier one. */
    route(line: string, handler: (call: Call) => unknown) {
      const route = { pattern: patternOf(line), handler };
      routes.unshift(route);
      return () => void routes.splice(routes.indexOf(route), 1);
    },
    /** The calls that reached such a route, or all of them. */
    calls: (line = '.*') =>
      calls.filter(({ method, path }) => patternOf(line).test(`${method} ${path}`)),
  };
}

export type Router = ReturnType<typeof createRouter>;
