import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, useState } from 'react';

import { ServicesProvider } from '@/src/providers/ServicesProvider';

import { MapStandIn } from '../../stand-ins/MapStandIn';
import { type Rig, setUp, signIn } from './headless';

let view: ReturnType<typeof renderRouter> | undefined;

/** Text outside a `Text` crashes a phone, though a browser draws it. */
function bareText(node, parentType?: string): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  return children.flatMap((child) => bareText(child, node.type));
}

/** Lets time pass for the phone and the server, and everything that is due happen. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(bareText(view?.toJSON())).toEqual([]);
}

/** Starts the whole app at a route. Pass a rig from `setUp` to prepare the server or phone first. */
export async function openApp({ rig = setUp(), at = '/', signedIn = true, Map = MapStandIn } = {}) {
  let show;
  function OnceStarted({ children }) {
    const [runtime, setRuntime] = useState();
    useEffect(() => void (show = setRuntime), []);
    return runtime && <ServicesProvider runtime={runtime}>{children}</ServicesProvider>;
  }
  // This installs a new fake clock, so it has to come before the app sets any timer.
  view = renderRouter('./app', {
    initialUrl: at,
    wrapper: OnceStarted,
  });

  await rig.phone.launch({ Map });
  if (signedIn) await signIn(rig);
  act(() => show(rig.phone.runtime));
  await pass();
  return { ...rig, pathname: view.getPathname };
}

/** Kills the app, does what happens `meanwhile`, and starts it from what the phone has kept. */
export async function reopenApp(rig: Rig, meanwhile?: () => unknown) {
  screen.unmount();
  rig.phone.kill();
  await meanwhile?.();
  await openApp({ rig, signedIn: false });
}
