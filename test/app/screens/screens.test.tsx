import { readdirSync } from 'node:fs';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CODE, openApp, pass, PASSWORD, Refusal, reopenApp, setUp } from '../harness';

/** Waits out the pause against double taps first. */
async function tap(name: string | RegExp, role = 'button') {
  await pass(700);
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

test('signed out, no route but those of signing in opens', async () => {
  const paths = (readdirSync('app', { recursive: true }) as string[])
    .filter((file) => file.endsWith('.tsx') && !/\(auth\)|_layout|\+/.test(file))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '').replace('[id]', '1')}`);
  const { pathname } = await openApp({ signedIn: false, at: '/orders/1' });

  expect(paths).toContain('/orders/1/proof');
  for (const path of paths) {
    act(() => router.navigate(path));
    await pass();
    expect([path, pathname()]).toEqual([path, '/sign-in']);
  }
});

test('the Online switch ignores a double tap from signing in, and works at once after a start', async () => {
  const dutySwitch = () => screen.getByRole('switch', { name: 'Online' });
  const rig = await openApp();
  expect(dutySwitch()).toBeDisabled();

  await reopenApp(rig);
  expect(dutySwitch()).toBeEnabled();
});

test('a screen that throws keeps Emergency and support in reach, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Map() {
    if (broken) throw new Error('No map');
    return <></>;
  }
  const { phone, pathname } = await openApp({ Map });
  expectText('This screen stopped working');

  await tap(/Emergency/);
  expect(phone.dialled).toHaveLength(1);
  await tap('Close');
  await tap('Ask support');
  expect(pathname()).toBe('/support/new');

  await tap('Back');
  broken = false;
  await tap('Try again');
  expect(screen.getByRole('switch', { name: 'Online' })).toBeOnTheScreen();
  logged.mockRestore();
});

test('a notification opens its order also when the app was started by a link', async () => {
  const { server, phone, pathname } = await openApp({ at: '/support/new' });
  const path = `orders/${server.offer().id}`;

  await act(() => phone.notifications.tap({ id: 'push', url: `pannier://${path}` }));
  await pass();

  expect(pathname()).toBe(`/${path}`);
});

test('a screen opened by a link has Home beneath it, and a tab is never stacked on it', async () => {
  const { phone, pathname } = await openApp({ at: '/support/new' });
  expect([pathname(), router.canGoBack()]).toEqual(['/support/new', true]);

  for (const tab of ['earnings', '']) {
    await act(() => phone.notifications.tap({ id: `push ${tab}`, url: `pannier://${tab}` }));
    await pass();
    expect([pathname(), router.canDismiss()]).toEqual([`/${tab}`, false]);
  }
});

test('a code can be resent after a minute, and a lock lifts after fifteen', async () => {
  const { server, pathname } = await openApp({ signedIn: false });
  await type('Phone number or e-mail', '06 12 34 56 78');
  await type('Password', PASSWORD);
  await tap('Continue');

  await pass(59_000);
  expectText('Resend code in 0:01');
  await pass(1000);
  await tap('Resend code');
  expect(server.calls('POST /auth/resend')).toHaveLength(1);
  expectText('Resend code in 1:00');

  for (let tries = 0; tries < 5; tries += 1) await type('Six-digit code', '000000');
  expectText('Try again in 15:00');
  await pass(15 * 60_000 + 500);
  await type('Six-digit code', CODE);
  expect(pathname()).toBe('/permissions');
});

test('Home says what is amiss, and counts down by the server on a phone set wrong', async () => {
  const rig = setUp({ setOfflineAt: new Date().toISOString() });
  rig.phone.notifications.permission = 'blocked';
  rig.phone.gps.access.background = 'blocked';
  rig.phone.clockAheadMs = 3_600_000;
  rig.server.orderAt('accepted', { dueAt: new Date(Date.now() + 30_000).toISOString() });
  await openApp({ rig });

  expectText('You were set offline');
  expectText('Notifications are off');
  expectText('Background location is off');
  expectText('1 min left');
  await pass(31_000);
  expectText('1 min late');
});

test('a tick or a GPS fix redraws no order card', async () => {
  const rig = setUp();
  rig.server.offer();
  await openApp({ rig });
  await pass(1000);
  const drawn = screen.getByText('Marché Rivoli').props;

  await act(() => rig.phone.gps.fix({ lat: 48.86 }));
  await pass(3000);

  expectText('0:56 to accept');
  expect(screen.getByText('Marché Rivoli').props).toBe(drawn);
});

test('an offer that runs out while it is open says so', async () => {
  const { server, pathname } = await openApp();
  act(() => void server.offer());
  await tap(/Marché Rivoli/);

  await pass(61_000);

  expectText('This offer has expired.');
  await tap('Back to orders');
  expect(pathname()).toBe('/');
});

test('with no connection proof is a photo, and a restart loses no note', async () => {
  const rig = setUp();
  const { id } = rig.server.orderAt('near_customer');
  await openApp({ rig, at: `/orders/${id}/proof` });
  await type('Note (optional)', 'Behind the gate');
  await reopenApp(rig, rig.phone.signal.cut);
  await tap(/Marché Rivoli/);
  await tap('Delivered');
  expect(screen.queryByLabelText('Four-digit PIN')).toBeNull();

  rig.phone.camera.outcome = 'denied';
  await tap('Take photo');
  await tap('Open settings');
  expect(rig.phone.opened).toEqual(['settings']);

  rig.phone.camera.outcome = 'taken';
  await tap('Take photo');
  await tap('Confirm delivery');
  expectText(/Saved on this phone/);

  await act(async () => rig.phone.signal.restore());
  await pass(1000);
  expectText('Added to your earnings');
  expect(rig.server.calls('POST /proof')).toMatchObject([{ body: { note: 'Behind the gate' } }]);
});

test('mid-order, deleting is refused and signing out warns of unsent work', async () => {
  const rig = setUp();
  const { pathname } = await openApp({ rig, at: `/orders/${rig.server.orderAt('accepted').id}` });
  await act(async () => rig.phone.signal.cut());
  await tap('Arrived at store');
  act(() => router.navigate('/profile'));

  await tap('Delete my data');
  expectText(/cannot delete your data during an order/);
  expect(screen.queryByText('Delete for good')).toBeNull();
  await tap('Keep my account');

  await tap('Sign out');
  expectText(/1 update not sent yet/);
  await tap('Sign out anyway');
  await pass(1500);
  expect(pathname()).toBe('/sign-in');
});

test('a setting that is not saved springs back and says why', async () => {
  const { server } = await openApp({ at: '/profile' });
  server.route('PATCH /me', () => {
    throw new Refusal(429, 'too_many_requests', 'Wait a moment and try again.');
  });

  await tap('Car', 'radio');
  await pass(100);

  expectText('Wait a moment and try again.');
  expect(screen.getByRole('radio', { name: 'Bike' })).toBeChecked();
});

test('a profile that did not load says why, and loads on another try', async () => {
  const rig = setUp();
  const recover = rig.server.route('GET /me', () => {
    throw new Refusal(429, 'too_many_requests', 'Wait a moment and try again.');
  });
  await openApp({ rig, at: '/profile' });
  await pass(100);
  expectText('Wait a moment and try again.');

  recover();
  await tap('Try again');
  expect(screen.getByRole('radio', { name: 'Bike' })).toBeChecked();
});
