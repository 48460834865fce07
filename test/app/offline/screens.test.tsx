import { appLink } from '@pannier/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { inMinutes, openApp, pass, reopenApp, setUp } from '../harness';

async function press(name: string | RegExp) {
  await pass(1000);
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

async function openOrderAt(state) {
  const rig = setUp();
  const { id } = rig.server.orderAt(state);
  return { id, ...(await openApp({ rig, at: `/orders/${id}` })) };
}

test('starts with no connection, signed in, with its order and the address', async () => {
  const rig = await openOrderAt('picked_up');

  await reopenApp(rig, rig.phone.signal.cut);
  await press(/Marché Rivoli/);
  await press('Show full address');

  expect(screen.getByText(/Flat 4B, 12 Rue de la Paix/)).toBeOnTheScreen();
});

test('a quiet line counts the waiting work, opens its list, and goes once all is sent', async () => {
  const { phone } = await openOrderAt('accepted');
  await press('Arrived at store');
  expect(screen.queryByText(/waiting to send/)).toBeNull();

  await act(phone.signal.cut);
  await press('Picked up');
  await press('Arrived at customer');
  await press('Saved. 2 updates waiting to send');
  expect(screen.getAllByText(/ · Marché Rivoli$/)).toHaveLength(2);

  phone.signal.connected = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try now' }));
  await pass();
  expect(screen.getByText('Everything has been sent.')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting to send/)).toBeNull();
});

test('a refusal says what and why, until it is dismissed', async () => {
  const { server, phone, id } = await openOrderAt('at_store');
  await act(phone.signal.cut);
  await press('Picked up');
  server.cancel(id);
  await reopenApp({ server, phone }, phone.signal.restore);

  const notice = /This order was cancelled\. Not recorded: Picked up\. Support has a copy/;
  expect(screen.getByText(notice)).toBeOnTheScreen();
  await press('Dismiss');
  await reopenApp({ server, phone });
  expect(screen.queryByText(notice)).toBeNull();
});

test('Accept with no connection shows an error', async () => {
  const rig = setUp();
  await openApp({ rig, at: `/orders/${rig.server.offer().id}` });
  await act(rig.phone.signal.cut);
  await press('Accept');
  await pass(1500);

  expect(screen.getByText(/Accepting an order needs a connection/)).toBeOnTheScreen();
});

test('a step that does not fit on the phone is said not to be saved', async () => {
  const { phone } = await openOrderAt('accepted');
  phone.storage.capacityBytes = 0;
  await press('Arrived at store');

  expect(screen.getByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Arrived at store' })).toBeOnTheScreen();
});

test('killed with the camera open, the app reopens on that proof with the photo', async () => {
  const { server, phone, id } = await openOrderAt('near_customer');
  await act(phone.signal.cut);
  phone.camera.outcome = 'left open';
  await press('Delivered');
  await press('Take photo');

  await reopenApp({ server, phone }, phone.signal.restore);
  await press('Confirm delivery');
  await reopenApp({ server, phone });

  expect(server.order(id).state).toBe('delivered');
  expect(server.calls('POST /proof')).toHaveLength(1);
  expect(screen.getByText('No orders right now')).toBeOnTheScreen();
});

test('a tapped push opens its order from a cold start, once', async () => {
  const rig = setUp();
  const { id } = rig.server.offer();
  const tap = { id: 'push', url: appLink(`orders/${id}`) };
  await rig.phone.notifications.tap(tap);

  const { pathname } = await openApp({ rig });
  expect(pathname()).toBe(`/orders/${id}`);
  await press('Back');
  await act(() => rig.phone.notifications.tap(tap));
  expect(pathname()).toBe('/');
  expect(rig.phone.notifications.rung).toEqual([]);
});

test('a tapped push whose offer has expired says so', async () => {
  const rig = setUp();
  const { id } = rig.server.offer({ offerExpiresAt: inMinutes(-1) });
  await openApp({ rig });
  await act(() => rig.phone.notifications.tap({ id: 'push', url: appLink(`orders/${id}`) }));
  await pass();

  expect(screen.getByText(/This offer has expired/)).toBeOnTheScreen();
});

test('a tapped push for Home returns there, with nothing stacked beneath', async () => {
  const rig = setUp();
  rig.server.orderAt('accepted');
  const { phone, pathname } = await openApp({ rig });
  await press(/Marché Rivoli/);
  await act(() => phone.notifications.tap({ id: 'push', url: appLink('') }));
  await pass();

  expect([pathname(), router.canDismiss()]).toEqual(['/', false]);
});
