import { DONE } from '@pannier/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { metresFromCentre as at, routeThrough } from '../../stand-ins/routes';
import { openApp, pass, Refusal, setUp } from '../harness';

const DOOR = at(600, 400);
const TO_DOOR = { dropLat: DOOR.lat, dropLng: DOOR.lng };
const ROUTE = routeThrough([at(0, 0), at(600, 0), DOOR]);

function setUpRouting() {
  const rig = setUp();
  rig.server.route('GET /route', () => ({ routes: [ROUTE] }));
  rig.server.route('PUT /orders/:id/route', () => DONE);
  return rig;
}

async function moveTo(rig, point) {
  await act(async () => void rig.phone.gps.fix(point));
  await pass(1000);
}

async function navigate(rig, order) {
  const app = await openApp({ rig, at: `/orders/${order.id}/navigation` });
  await moveTo(rig, at(0, 0));
  return app;
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass();
}

test('shows and speaks the next turn until muted, and holds the screen awake until left', async () => {
  const rig = setUpRouting();
  const order = rig.server.orderAt('picked_up', TO_DOOR);
  const { phone, pathname } = await navigate(rig, order);
  await moveTo(rig, at(420, 0));
  expect(screen.getByLabelText('180 m: Turn left onto Street 1')).toBeOnTheScreen();
  expect(screen.getByText(/Flat 4B, 12 Rue de la Paix/)).toBeOnTheScreen();

  await press('Mute directions');
  await moveTo(rig, at(580, 0));
  expect(phone.spoken.at(-1)).toBe('In 200 metres, turn left onto Street 1.');

  expect(phone.awakeHolds).toBe(1);
  await press(/More/);
  await press('Order details');
  expect(pathname()).toBe(`/orders/${order.id}`);
  expect(phone.awakeHolds).toBe(0);
});

test('an issue is reported without leaving the route', async () => {
  const rig = setUpRouting();
  await navigate(rig, rig.server.orderAt('picked_up', TO_DOOR));
  for (const name of [/More/, 'Report issue', 'Running late', 'Tell support']) await press(name);
  expect(rig.server.calls('POST /orders/:id/issues')).toMatchObject([
    { body: { kind: 'running_late' } },
  ]);
});

test("tells of the other order's cancellation without leaving the route", async () => {
  const rig = setUpRouting();
  const other = rig.server.orderAt('accepted');
  const order = rig.server.orderAt('picked_up', TO_DOOR);
  const { pathname } = await navigate(rig, order);
  await act(async () => rig.server.cancel(other.id));
  await pass(1000);
  expect(screen.getByText('Order cancelled')).toBeOnTheScreen();
  expect(pathname()).toBe(`/orders/${order.id}/navigation`);
});

test('with no route it draws a straight line, and hands the stop to another maps app', async () => {
  const rig = setUp();
  rig.server.route('GET /route', () => {
    throw new Refusal(422, 'off_map', 'This place is off the map.');
  });
  const { phone } = await navigate(rig, rig.server.orderAt('picked_up', TO_DOOR));
  expect(screen.getByText('Route unavailable')).toBeOnTheScreen();
  expect(screen.getByText('720 m away')).toBeOnTheScreen();
  expect(screen.getByTestId('line:straight')).toBeOnTheScreen();

  await press(/More/);
  await press('Open in another maps app');
  const place = `${DOOR.lat.toFixed(6)},${DOOR.lng.toFixed(6)}`;
  const url =
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${place}` : `geo:${place}?q=${place}`;
  expect(phone.opened).toEqual([url]);
});

test('after a pick-up it moves on to the other order’s store, even with no signal', async () => {
  const rig = setUpRouting();
  const first = rig.server.orderAt('at_store');
  const second = rig.server.orderAt('accepted', { storeName: 'Next Door Deli' });
  const { pathname } = await navigate(rig, first);
  await act(async () => rig.phone.signal.cut());
  await press('Picked up');
  await pass(100);
  expect(pathname()).toBe(`/orders/${second.id}/navigation`);
});

test('an offer shows on Navigation, and declining it leads back to the ride', async () => {
  const rig = setUpRouting();
  const order = rig.server.orderAt('picked_up', TO_DOOR);
  const { pathname } = await navigate(rig, order);
  act(() => void rig.server.offer());
  await pass();
  await press(/New offer/);
  await press('Decline');
  expect(pathname()).toBe(`/orders/${order.id}/navigation`);
  expect(screen.queryByText(/New offer/)).toBeNull();
});

test('only the Navigation in front speaks', async () => {
  const rig = setUpRouting();
  const [first, second] = [1, 2].map(() => rig.server.orderAt('picked_up', TO_DOOR));
  const { phone } = await navigate(rig, first);
  act(() => router.push(`/orders/${second.id}/navigation`));
  await moveTo(rig, at(0, 0));
  await moveTo(rig, at(420, 0));
  expect(phone.spoken.filter((said) => said.startsWith('In 200 metres'))).toHaveLength(1);
});

test('when one of two orders ends, one tap leads on to the other', async () => {
  const rig = setUpRouting();
  const [first, second] = [rig.server.orderAt('picked_up'), rig.server.orderAt('picked_up')];
  const { pathname } = await navigate(rig, first);
  act(() => void rig.server.cancel(first.id));
  await pass();
  await pass(1000);
  await press('Navigate');
  expect(pathname()).toBe(`/orders/${second.id}/navigation`);
  await press('Close navigation');
  expect(pathname()).toBe('/');
});

test('Home says what an offer adds, and lists the stops once there are two orders', async () => {
  const rig = setUp();
  const inHand = rig.server.orderAt('picked_up');
  const offer = rig.server.offer({ storeName: 'Next Door Deli', customerFirstName: 'Noor' });
  const stop = (order, kind, lateS = 0) => ({ orderId: order.id, kind, lateS, etaAt: order.dueAt });
  rig.server.route('GET /plan', () =>
    rig.server.order(offer.id).state === 'offered'
      ? {
          stops: [stop(inHand, 'dropoff')],
          offers: [{ orderId: offer.id, addedMinutes: 12, makesLate: true }],
        }
      : {
          stops: [stop(offer, 'pickup'), stop(offer, 'dropoff'), stop(inHand, 'dropoff', 180)],
          offers: [],
        },
  );
  await openApp({ rig });
  expect(await screen.findByText('Adds 12 min')).toBeOnTheScreen();
  expect(screen.getByText('Makes your current order late')).toBeOnTheScreen();

  await press(/Next Door Deli/);
  await pass(1000);
  await press('Accept');
  await press('Back');
  expect(await screen.findByText('3 min late')).toBeOnTheScreen();
  const tasks = screen.getAllByText(/^(Pick up at|Deliver to) /).map(({ props }) => props.children);
  expect(tasks).toEqual(['Pick up at Next Door Deli', 'Deliver to Noor', 'Deliver to Camille']);
});
