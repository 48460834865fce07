import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/src/providers/ServicesProvider';
import { ignoreFailure, useAppDispatch, useAppSelector, useRider } from '@/src/store';
import { raiseAlert } from '@/src/store/support';

import { EmergencySheet } from './EmergencySheet';
import { firstNumber } from './numbers';
import { useDialler } from './useDialler';

const EmergencyContext = createContext<() => void>(() => {
  throw new Error('Emergency needs an EmergencyProvider above it.');
});

/** Alerts support and opens the dialler, waiting for neither GPS nor network. */
export function useEmergency(): () => void {
  return useContext(EmergencyContext);
}

/** Holds the sheet above the screens, so that it outlasts whatever happens to the one behind it. */
export function EmergencyProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const rider = useRider();
  const dialler = useDialler();
  const [sheetOpen, setSheetOpen] = useState(false);

  // A tapped notification is the rider's own wish to see something else.
  const screenRequest = useAppSelector(({ phone }) => phone.screenRequest);
  const [seenRequest, setSeenRequest] = useState(screenRequest);
  if (screenRequest !== seenRequest) {
    setSeenRequest(screenRequest);
    if (screenRequest) setSheetOpen(false);
  }

  const raise = (): void => {
    dispatch(raiseAlert()).catch(ignoreFailure);
    dialler.dial(firstNumber(rider));
    haptics.play('warning');
    Keyboard.dismiss();
    setSheetOpen(true);
  };

  return (
    <EmergencyContext value={raise}>
      {children}
      {sheetOpen && <EmergencySheet dialler={dialler} onClose={() => setSheetOpen(false)} />}
    </EmergencyContext>
  );
}
