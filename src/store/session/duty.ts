import { UNTRACKED } from '../api/api';
import { refreshOrders } from '../api/refresh';
import { DUTY_LANE, queuedSwitchOff, riderApi, riderReceived } from '../api/riderApi';
import { failure, isRefusal, toFailure } from '../failure';
import { askPermission, readPermissions, selectCanLocate } from '../permissions';
import { sendLane } from '../queue';
import type { AppThunk } from '../store';

function putDuty(status: 'online' | 'offline'): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const switched = dispatch(riderApi.endpoints.putDuty.initiate({ status }, UNTRACKED));
    void dispatch(riderReceived(await switched.unwrap()));
    void dispatch(refreshOrders());
  };
}

function goOnline(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(readPermissions());
    if (!selectCanLocate(getState())) await dispatch(askPermission('foreground'));
    if (!selectCanLocate(getState())) throw failure('location_needed');
    // A switch-off that still waits would otherwise undo this.
    await dispatch(sendLane(DUTY_LANE));
    if (queuedSwitchOff.selectWaiting(getState()).length > 0) throw failure('unreachable');
    await dispatch(putDuty('online'));
  };
}

function goOffline(): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(putDuty('offline')).catch((error) => {
      if (isRefusal(toFailure(error))) throw error;
      return dispatch(queuedSwitchOff.enqueue(null));
    });
}

export function setDuty(online: boolean): AppThunk<Promise<void>> {
  return online ? goOnline() : goOffline();
}
