import { errorReplySchema, SECOND_MS, SERVER_TIME_HEADER } from '@pannier/domain';
import { type AxiosInstance, type AxiosResponse, create, isAxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import type * as z from 'zod';

import type { PhoneServices, ServerLink } from '@/src/services';

import { failure, isPassingStatus } from '../failure';
import { connectionChanged, serverAnswered } from '../slices/connectionSlice';
import type { AppThunk } from '../store';

const TIMEOUT_MS = 10 * SECOND_MS;
// A photo, or hours of pings, on one bar of signal.
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;
const RETRIES = 2;
const RETRY_FACTOR_MS = 150;

export interface ApiRequest<Reply = unknown> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  body?: object;
  /** Only a reply that fits this counts as success. */
  reply: z.ZodType<Reply>;
  /** A kept photo's name. The body then goes as multipart, with the file as `photo`. */
  photo?: string | null | undefined;
  /** The body is large enough to need an upload's patience. */
  bulky?: boolean;
  /** One is made for each write that names none. Null sends none. */
  idempotencyKey?: string | null;
  /** For a request made while nobody is signed in. */
  token?: string;
}

export function createHttp({ url, http }: ServerLink): AxiosInstance {
  const instance = create({ baseURL: url, adapter: http, allowAbsoluteUrls: false });
  axiosRetry(instance, {
    shouldResetTimeout: true,
    retryCondition: ({ response }) => !response || isPassingStatus(response.status),
    retryDelay: (retry) => exponentialDelay(retry, undefined, RETRY_FACTOR_MS),
  });
  return instance;
}

async function bodyOf(
  { photo, body = {} }: ApiRequest,
  { photos }: PhoneServices,
): Promise<object> {
  if (!photo) return body;
  const upload = await photos.uploadOf(photo);
  if (!upload) throw failure('photo_missing');
  const form = new FormData();
  for (const [field, value] of Object.entries(body)) {
    if (value !== undefined && value !== null) form.append(field, String(value));
  }
  form.append('photo', upload as Blob);
  return form;
}

/** Sends a request as the signed-in rider, if any. Rejects with a `Failure`. */
export function callServer<Reply>(
  request: ApiRequest<Reply>,
  retries = RETRIES,
): AppThunk<Promise<Reply>> {
  return async (dispatch, _getState, context) => {
    const { services, session, http } = context;
    const { url, method = 'GET', params } = request;
    const isWrite = method !== 'GET';
    const { idempotencyKey = isWrite ? services.newId() : null } = request;
    const token = request.token ?? (session && (await session.token()));
    const authorization = token && `Bearer ${token}`;
    const data = isWrite ? await bodyOf(request, services) : undefined;

    const askedAtMs = services.clock.nowMs();
    const response: AxiosResponse | undefined = await http
      .request({
        url,
        method,
        params,
        data,
        headers: { Authorization: authorization, 'Idempotency-Key': idempotencyKey },
        timeout: request.photo || request.bulky ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
        'axios-retry': { retries },
      })
      .catch((error) => (isAxiosError(error) ? error.response : undefined));
    if (context.session !== session) throw failure('signed_out');

    const { status = 0, data: body, headers } = response ?? {};
    const reply = status < 300 ? request.reply.safeParse(body) : undefined;
    const refusal = status >= 400 ? errorReplySchema.safeParse(body).data?.error : undefined;
    // Silence, a proxy's error page and a Wi-Fi portal's welcome all mean the same.
    if (!response || (!reply?.success && !refusal)) {
      dispatch(connectionChanged({ reachable: false }));
      throw failure('unreachable');
    }

    const serverMs = Number(headers?.[SERVER_TIME_HEADER]);
    dispatch(
      serverMs
        ? serverAnswered({ serverMs, askedAtMs, answeredAtMs: services.clock.nowMs() })
        : connectionChanged({ reachable: true }),
    );
    if (reply?.success) return reply.data;
    if (status === 401) await session?.expire();
    throw { ...refusal, status };
  };
}
