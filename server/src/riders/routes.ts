import { deviceSchema, DONE, doneSchema, dutySchema, riderSchema } from '@pannier/domain';

import { caller } from '../auth';
import { batchedLookup } from '../database';
import { ApiError, type App, callOnce, writeOnce } from '../http';
import { setDuty } from './duty';
import { readRider, readRiders } from './queries';

const config = { access: 'rider' } as const;

export function registerRiderRoutes(app: App): void {
  const findRider = batchedLookup('id', (riderIds) => readRiders(app.db.hot, riderIds));

  app.get(
    '/me',
    {
      config: { ...config, line: 'reads' },
      schema: { summary: 'The signed-in rider', response: { 200: riderSchema } },
    },
    (request) => findRider(caller(request).accountId),
  );

  app.put(
    '/me/status',
    {
      config,
      schema: { summary: 'Go online or offline', body: dutySchema, response: { 200: riderSchema } },
    },
    (request) =>
      writeOnce(request, async (tx) => {
        const { accountId } = caller(request);
        await setDuty(tx, accountId, request.body.status === 'online');
        return readRider(tx, accountId);
      }),
  );

  app.put(
    '/me/device',
    {
      config,
      schema: {
        summary: 'Register this phone for pushes',
        body: deviceSchema,
        response: { 200: doneSchema },
      },
    },
    async (request) => {
      const { push } = app.gateways;
      if (!push) throw new ApiError(409, 'push_unavailable', 'Push notifications are not set up.');
      return callOnce(request, async () => {
        await push.registerDevice(caller(request).accountId, request.body);
        return DONE;
      });
    },
  );
}
