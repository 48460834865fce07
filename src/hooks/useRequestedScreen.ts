import { type Href, router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { requestedScreenOpened, useAppDispatch, useAppSelector } from '@/src/store';

/** Opens the screen that a tapped push or an interrupted delivery asks for, once there is a rider. */
export function useRequestedScreen(): void {
  const dispatch = useAppDispatch();
  const onTab = useSegments()[0] === '(tabs)';
  const request = useAppSelector(({ phone, session, settings }) =>
    session.status === 'signedIn' && !settings.firstRun ? phone.screenRequest : null,
  );

  useEffect(() => {
    if (!request || request.opened) return;
    dispatch(requestedScreenOpened());
    // The tabs are at the bottom of the stack, and would otherwise be stacked a second time.
    const isTab = request.path.lastIndexOf('/') === 0;
    if (isTab && !onTab) router.dismissTo(request.path as Href);
    else router.navigate(request.path as Href);
  }, [dispatch, request, onTab]);
}
