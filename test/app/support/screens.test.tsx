import { act, fireEvent, screen } from '@testing-library/react-native';

import { addSupportDesk } from '../../stand-ins/supportDesk';
import { openApp, pass, Refusal, setUp } from '../harness';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

function withDesk(rider = {}) {
  const rig = setUp(rider);
  return { rig, ...rig, desk: addSupportDesk(rig.server) };
}

describe('Emergency', () => {
  const TABS = ['/', '/history', '/earnings', '/support', '/profile'];
  const OTHERS = [
    '/support/new',
    '/orders/ID',
    '/orders/ID/navigation',
    '/orders/ID/proof',
    '/orders/gone',
  ];

  test.each([...TABS, ...OTHERS])('is one tap from %s', async (path) => {
    const { rig, phone, server } = withDesk();
    await openApp({ rig, at: path.replace('ID', server.orderAt('near_customer').id) });
    press('Emergency');
    await pass();
    expect([phone.dialled, server.calls('POST /emergency').length]).toEqual([['112'], 1]);
  });

  test('dials in the tap itself, and claims an alert only once the server has answered', async () => {
    const { rig, phone } = withDesk();
    await openApp({ rig });
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    phone.signal.fate = (line) => (line === 'POST /emergency' ? answered : 'delivered');

    press('Emergency');
    expect(phone.dialled).toEqual(['112']);
    await pass(1000);
    expect(screen.getByText('Alerting support…')).toBeOnTheScreen();
    answer();
    await pass();
    expect(screen.getByText('Support has been alerted')).toBeOnTheScreen();
  });

  test('stays open when the order behind it ends, until a notification is tapped', async () => {
    const { rig, phone, server } = withDesk();
    const { id } = server.orderAt('picked_up');
    await openApp({ rig, at: `/orders/${id}/navigation` });
    press('Emergency');
    act(() => void server.cancel(id));
    await pass(1000);
    expect(screen.getByText('This order was cancelled')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: "I'm safe" })).toBeEnabled();

    await act(() => phone.notifications.tap({ id: 'push', url: 'pannier://earnings' }));
    await pass();
    expect(screen.queryByText("I'm safe")).toBeNull();
    expect(phone.dialled).toEqual(['112']);
  });

  test("sends an old position with its age, then the GPS's first fix, and lets the GPS rest", async () => {
    const { rig, phone, server } = withDesk({ onDuty: false });
    await phone.gps.fix({ lat: 48.8, takenAtMs: Date.now() - 600_000 });
    await openApp({ rig });
    press('Emergency');
    await pass();
    await act(() => phone.gps.fix({ lat: 48.9 }));
    await pass();

    const [first, second] = server.calls('POST /emergency').map(({ body }) => body);
    expect(first).toMatchObject({ lat: 48.8, fixAgeS: 600 });
    expect(second).toMatchObject({ lat: 48.9, at: first.at });
    expect(phone.gps.isWatched()).toBe(false);
  });

  test('does not pass off an earlier alert as the answer to a refused one', async () => {
    const { rig, server } = withDesk();
    await openApp({ rig });
    press('Emergency');
    await pass(1000);
    press('Close');
    server.route('POST /emergency', () => {
      throw new Refusal(400, 'invalid_request', 'No.');
    });
    press('Emergency');
    await pass();
    expect(screen.getByText('Support could not be alerted')).toBeOnTheScreen();
  });
});

describe('a thread', () => {
  async function openThread() {
    const { rig, desk, ...parts } = withDesk();
    const ticket = desk.open();
    await openApp({ rig, at: `/support/${ticket.id}` });
    const write = (text) => {
      fireEvent.changeText(screen.getByLabelText('Message'), text);
      press('Send');
    };
    return { ...parts, desk, ticket, write };
  }

  test('sends on the socket, and over HTTP in order when the socket has died unnoticed', async () => {
    const { server, desk, write } = await openThread();
    write('one');
    await pass();
    expect(server.calls('POST /tickets/:id/messages')).toEqual([]);

    server.socket.state = 'silent';
    write('two');
    write('three');
    expect(screen.getAllByText('Sending…')).toHaveLength(2);
    await pass(9000);
    expect(screen.getAllByText(/^Sent/)).toHaveLength(4);
    expect(desk.texts()).toEqual(['I am late', 'one', 'two', 'three']);
  });

  test('shows a message whose answer was lost as failed, and stores it once when sent again', async () => {
    const { server, phone, desk, write } = await openThread();
    act(() => server.socket.drop());
    phone.signal.fate = () => 'reply lost';
    write('Hello?');
    await pass(3000);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();

    phone.signal.fate = () => 'delivered';
    press('Send again');
    await pass();
    expect(screen.queryByText('Not sent')).toBeNull();
    expect(desk.texts()).toEqual(['I am late', 'Hello?']);
  });

  test('fetches a message that the socket skipped, then acknowledges both', async () => {
    const { server, desk, ticket } = await openThread();
    desk.reply(ticket, 'skipped', { unheard: true });
    desk.reply(ticket, 'heard');
    await pass(100);
    await pass(100);
    expect(screen.getByText('skipped')).toBeOnTheScreen();
    expect(server.calls('GET /tickets/:id/messages').at(-1).query).toEqual({ after: 1 });
    expect(server.socket.sent.at(-1)).toEqual({ type: 'ack', ticketId: ticket.id, messageId: 3 });
  });

  test('is not marked as read from a pocket', async () => {
    const { server, phone, desk, ticket } = await openThread();
    await act(phone.lock);
    desk.reply(ticket, 'Are you there?');
    await pass(100);
    expect(server.socket.sent).not.toContainEqual(expect.objectContaining({ messageId: 2 }));
  });
});

test('a new ticket whose answer was lost keeps its text, and opens once', async () => {
  const { rig, phone, desk } = withDesk();
  const { pathname } = await openApp({ rig, at: '/support/new?category=payment' });
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'No tip');
  phone.signal.fate = () => 'reply lost';
  press('Send to support');
  await pass(3000);
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();

  phone.signal.fate = () => 'delivered';
  press('Send to support');
  await pass();
  expect(desk.tickets).toMatchObject([{ category: 'payment', preview: 'No tip' }]);
  expect(pathname()).toBe(`/support/${desk.tickets[0].id}`);
});

test('"Can\'t continue" needs a reason and a confirmation, but no connection', async () => {
  const { rig, phone, server } = withDesk();
  const order = server.orderAt('picked_up');
  await openApp({ rig, at: `/orders/${order.id}` });
  await act(phone.signal.cut);
  press('Report issue');
  press("Can't continue");
  press('End this order');
  await pass();
  expect(screen.getByText('Choose a reason or write one.')).toBeOnTheScreen();

  press('Vehicle broke down', 'radio');
  press('End this order');
  await pass();
  press('Yes, end the order');
  await pass();
  expect(screen.getByText('Marked as not delivered')).toBeOnTheScreen();
  await act(phone.signal.restore);
  await pass();
  expect(server.calls('POST /orders/:id/state')).toMatchObject([
    { body: { state: 'failed', note: 'Vehicle broke down' } },
  ]);
});
