import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/src/providers/ServicesProvider';

import { MapStandIn } from '../../stand-ins/MapStandIn';
import { type Rig, setUp, signIn } from './headless';

/** Lets time pass for the phone and the server, and everything that is due happen. */
export function pass(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

async function mount({ phone }: Rig, initialUrl: string) {
  const { runtime } = phone;
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider runtime={runtime}>{children}</ServicesProvider>,
  });
  await pass();
  return view.getPathname;
}

/** Starts the whole app at a route. Pass a rig from `setUp` to prepare the server or phone first. */
export async function openApp({ rig = setUp(), at = '/', signedIn = true } = {}) {
  await rig.phone.launch({ Map: MapStandIn });
  if (signedIn) await signIn(rig);
  return { ...rig, pathname: await mount(rig, at) };
}

/** Kills the app, does what happens `meanwhile`, and starts it from what the phone has kept. */
export async function reopenApp(rig: Rig, meanwhile?: () => unknown) {
  screen.unmount();
  rig.phone.kill();
  await meanwhile?.();
  await openApp({ rig, signedIn: false });
}
