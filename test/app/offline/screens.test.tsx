import { fireEvent, screen } from '@testing-library/react-native';

import { openApp, pass, reopenApp, setUp } from '../harness';

test('starts with no connection, signed in, with its order and the address', async () => {
  const rig = setUp();
  rig.server.orderAt('picked_up');
  await openApp({ rig });

  await reopenApp(rig, rig.phone.signal.cut);
  fireEvent.press(screen.getByText('Marché Rivoli'));
  await pass();
  fireEvent.press(screen.getByText('Show full address'));

  expect(screen.getByText(/Flat 4B, 12 Rue de la Paix/)).toBeOnTheScreen();
});
