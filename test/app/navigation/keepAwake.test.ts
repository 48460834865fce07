import * as library from 'expo-keep-awake';

import { keepAwake } from '@/src/device/feedback';

const settle = () => jest.advanceTimersByTimeAsync(0);

/** Android's side of expo-keep-awake: the tags belong to the process, and the flag to a window. */
function androidPhone() {
  const tags = new Set();
  const phone: { window?: { awake: boolean } } = { window: { awake: false } };
  jest.spyOn(library, 'activateKeepAwakeAsync').mockImplementation(async (tag) => {
    if (tags.size === 0) phone.window!.awake = true;
    tags.add(tag);
  });
  jest.spyOn(library, 'deactivateKeepAwake').mockImplementation(async (tag) => {
    if (!phone.window) throw new Error('No activity');
    if (tags.delete(tag) && tags.size === 0) phone.window.awake = false;
  });
  return phone;
}

test('the screen stays on until the last hold ends, also after the app was swiped away', async () => {
  const phone = androidPhone();
  const releaseLate = keepAwake.hold();
  await settle();
  delete phone.window;
  releaseLate();
  await settle();

  const window = (phone.window = { awake: false });
  for (const release of [keepAwake.hold(), keepAwake.hold()]) {
    await settle();
    expect(window.awake).toBe(true);
    release();
  }
  await settle();
  expect(window.awake).toBe(false);
});
