import { act, fireEvent, screen } from '@testing-library/react-native';

import { serveMoney } from '../stand-ins/memoryServer/money';
import { openApp, pass, reopenApp, setUp } from './harness';

// A Wednesday, at 23:00 in the rider's zone.
beforeEach(() => jest.setSystemTime(Date.parse('2027-01-06T22:00:00Z')));

async function open(at: string, base = 5000) {
  const rig = setUp();
  const money = serveMoney(rig.server, base);
  await openApp({ rig, at });
  await pass(100);
  return { ...money, ...rig, rig };
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(100);
}

async function type(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await pass();
}

async function openPayout() {
  const app = await open('/earnings');
  await press('Instant payout');
  return app;
}

const shows = (text: string | RegExp) => expect(screen.getAllByText(text)).not.toEqual([]);

describe('Earnings', () => {
  test('with nothing earned, says so and offers no payout', async () => {
    await open('/earnings', 0);
    shows('No earnings yet');
    shows('The smallest payout is €10.00.');
    expect(screen.queryByText('Instant payout')).toBeNull();
  });

  test('offline, shows the last figures with their age, and never calls them today after midnight', async () => {
    const { rig } = await open('/earnings');
    await reopenApp(rig, async () => {
      await rig.phone.signal.cut();
      jest.setSystemTime(Date.now() + 3 * 3_600_000);
    });
    fireEvent.press(screen.getByText('Earnings'));
    await pass(2000);
    shows('No connection. These figures are from 3 hours ago.');
    expect(screen.getByTestId('available-balance')).toHaveTextContent('€50.00');
    expect(screen.queryByText('Today')).toBeNull();
  });

  test('starts a new day at midnight by itself', async () => {
    const { server } = await open('/earnings');
    const fetches = server.calls('GET /earnings').length;
    jest.setSystemTime(Date.now() + 3_600_000);
    await pass(1000);
    await pass(100);
    expect(server.calls('GET /earnings').length).toBeGreaterThan(fetches);
    shows('Today');
    expect(screen.getAllByText('Yesterday')).toHaveLength(2);
  });

  test('spends no data while another tab is open', async () => {
    const { server } = await open('/earnings');
    fireEvent.press(screen.getByText('Home'));
    await pass(1000);
    const fetches = server.calls('GET /earnings').length;
    server.socket.emit({ type: 'changed', resource: 'earnings' });
    await pass(1000);
    expect(server.calls('GET /earnings')).toHaveLength(fetches);
  });
});

describe('the payout sheet', () => {
  test('questions an unclear amount, and refuses too little or too much', async () => {
    const { payouts } = await openPayout();
    await type('60');
    shows('You have only €50.00 available.');
    expect(screen.queryByText(/€59\.10/)).toBeNull();
    await type('9');
    expect(screen.queryByText(/You have only|smallest/)).toBeNull();
    await press(/^Pay out/);
    shows('The smallest payout is €10.00.');
    await type('12,500');
    await press(/^Pay out/);
    shows('Do you mean €12.50 or €12,500.00?');
    expect(payouts).toEqual([]);

    await press('€12.50');
    await press('Pay out €12.00');
    expect(payouts).toMatchObject([{ amount: 1250 }]);
  });

  test('a double tap makes one payout, whose failure returns the money', async () => {
    const { payouts, settle } = await openPayout();
    await type('20');
    fireEvent.press(screen.getByText('Pay out €19.50'));
    await press('Pay out €19.50');
    shows('Sending €19.50');
    expect(payouts).toHaveLength(1);

    settle('failed');
    await pass(1000);
    shows('€20.00 is back in your balance');
  });

  test('follows a payout to paid while the socket is down', async () => {
    const { server, settle } = await openPayout();
    act(() => server.socket.drop());
    await press('All');
    await press('Pay out €49.25');
    settle('paid');
    await pass(4000);
    shows('€49.25 paid');
  });

  test('after a lost reply, trying again finds the same payout', async () => {
    const { phone, payouts } = await openPayout();
    phone.signal.fate = (line) => (line === 'POST /payouts' ? 'reply lost' : 'delivered');
    await press('All');
    await press(/^Pay out/);
    await pass(2000);
    shows('Payout not confirmed');

    phone.signal.fate = () => 'delivered';
    await press('Try again');
    shows('Sending €49.25');
    expect(payouts).toHaveLength(1);
  });

  test('after a kill in mid-request, asking again shows the first payout and makes no second', async () => {
    const { rig, phone, payouts } = await openPayout();
    phone.signal.fate = () => new Promise(() => {});
    await type('20');
    await press(/^Pay out/);
    await reopenApp(rig, () => (phone.signal.fate = () => 'delivered'));
    fireEvent.press(screen.getByText('Earnings'));
    await pass(15_000);

    await press('Instant payout');
    shows('Payout not confirmed');
    await type('25');
    await press(/^Pay out/);
    shows('Sending €19.50');
    shows(/No second payout was made/);
    expect(payouts).toMatchObject([{ amount: 2000 }]);
  });

  test('with no connection, a payout is not queued for later', async () => {
    const { phone, payouts } = await openPayout();
    await act(phone.signal.cut);
    await press('All');
    await press(/^Pay out/);
    await pass(2000);
    shows(/^No connection. Check your signal/);
    await act(phone.signal.restore);
    await pass(20_000);
    expect(payouts).toEqual([]);
  });

  test('can be closed while it waits, and still tells the outcome', async () => {
    const { phone } = await openPayout();
    phone.signal.fate = () => new Promise((resolve) => setTimeout(resolve, 5000));
    await press('All');
    await press(/^Pay out/);
    await press('Close');
    expect(screen.queryByLabelText('Amount')).toBeNull();
    await pass(5000);
    shows('Your payout is on its way.');
  });
});

test("History opens a day from its bar, and offline never shows one period's figures for another", async () => {
  const { rig } = await open('/history');
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  await press('Wednesday 6 January: 1 delivery, €50.00');
  expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();

  await reopenApp(rig, async () => {
    await rig.phone.signal.cut();
    jest.setSystemTime(Date.now() + 3 * 3_600_000);
  });
  fireEvent.press(screen.getByText('History'));
  await pass(2000);
  shows('Corner Grocer');
  await press('Day', 'radio');
  await pass(2000);
  shows('This did not load');
  expect(screen.queryByText('Corner Grocer')).toBeNull();
});
