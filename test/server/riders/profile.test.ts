import { afterAll, expect, test } from 'vitest';

import { createWorld, now, openSocket, STORE } from '../harness';

const world = await createWorld();
afterAll(world.close);

test('a change keeps the rest of the profile, and reaches the socket', async () => {
  const rider = await world.rider({ online: false });
  const socket = await openSocket(world.server, { token: rider.token });
  await rider.call('PATCH', '/me', {
    emergencyContact: { name: ' Noor ', phone: '06 39 98 11 22' },
  });
  await rider.call('PATCH', '/me', { vehicleType: 'car', emergencyDialsFirst: 'contact' });
  expect((await rider.get('/me')).body).toMatchObject({
    vehicleType: 'car',
    emergencyContactName: 'Noor',
    emergencyContactPhone: '+33639981122',
    emergencyDialsFirst: 'contact',
  });
  await expect.poll(() => socket.events).toContainEqual({ type: 'changed', resource: 'rider' });
});

test('Emergency never points at a contact that cannot be dialled', async () => {
  const rider = await world.rider();
  const change = (body) => rider.call('PATCH', '/me', body);
  expect((await change({ emergencyContact: { name: 'Noor', phone: '0639' } })).code).toBe(
    'bad_phone',
  );
  expect((await change({ emergencyDialsFirst: 'contact' })).code).toBe('no_contact');
  await change({
    emergencyContact: { name: 'Noor', phone: '0639981122' },
    emergencyDialsFirst: 'contact',
  });
  expect((await change({ emergencyContact: null })).body.emergencyDialsFirst).toBe('services');
});

test('an idle rider silent for 30 minutes is set offline and told; others are left alone', async () => {
  const [silent, pinging, busy] = [await world.rider(), await world.rider(), await world.rider()];
  await pinging.post('/pings', { pings: [{ ...STORE, at: now() }] });
  await world.orderAt('accepted', busy);
  await world.db.run(
    `UPDATE riders SET on_duty_since = now() - interval '31 minutes' WHERE id = ANY ($1)`,
    [[silent.id, pinging.id, busy.id]],
  );
  await world.hurryJobs('riders.%');

  const told = () => world.gateways.push.sent.filter((push) => push.kind === 'set_offline');
  await expect.poll(told).toMatchObject([{ recipient: silent.id }]);
  expect((await silent.get('/me')).body).toMatchObject({
    status: 'offline',
    setOfflineAt: expect.any(String),
  });
  expect((await pinging.get('/me')).body.onDuty).toBe(true);
  expect((await busy.get('/me')).body.onDuty).toBe(true);
  expect((await silent.put('/me/status', { status: 'online' })).body.setOfflineAt).toBeNull();
});
