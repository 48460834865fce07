import { ignoreFailure } from './failure';
import { permissionsRead } from './slices/phoneSlice';
import type { AppThunk, RootState } from './store';

export type LocationProblem = 'denied' | 'switchedOff' | 'approximate' | 'foregroundOnly';

/** The worst thing wrong with the app's access to location. */
export function selectLocationProblem(state: RootState): LocationProblem | null {
  const { foreground, background, precise, switchedOn } = state.phone.permissions.location;
  if (!switchedOn) return 'switchedOff';
  if (foreground !== 'granted') return 'denied';
  if (!precise) return 'approximate';
  return background === 'granted' ? null : 'foregroundOnly';
}

export function selectCanLocate(state: RootState): boolean {
  const { foreground, switchedOn } = state.phone.permissions.location;
  return foreground === 'granted' && switchedOn;
}

export function readPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const [location, notifications] = await Promise.all([
      services.location.access().catch(ignoreFailure),
      services.notifications.permission().catch(ignoreFailure),
    ]);
    dispatch(permissionsRead({ location, notifications }));
  };
}

export function askPermission(
  which: 'foreground' | 'background' | 'notifications',
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { location, notifications } }) => {
    const hasForeground = (): boolean =>
      getState().phone.permissions.location.foreground === 'granted';

    if (which === 'notifications') await notifications.ask().catch(ignoreFailure);
    else if (which === 'foreground') await location.askForeground().catch(ignoreFailure);
    else {
      // Both systems refuse the background permission to an app that lacks the foreground one.
      if (!hasForeground()) await dispatch(askPermission('foreground'));
      if (hasForeground()) await location.askBackground().catch(ignoreFailure);
    }
    await dispatch(readPermissions());
  };
}
