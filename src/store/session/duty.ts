import { UNTRACKED } from '../api/api';
import { refreshOrders } from '../api/refresh';
import { riderApi, riderReceived } from '../api/riderApi';
import { failure } from '../failure';
import { askPermission, readPermissions, selectCanLocate } from '../permissions';
import type { AppThunk } from '../store';

export function setDuty(online: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (online) {
      await dispatch(readPermissions());
      if (!selectCanLocate(getState())) await dispatch(askPermission('foreground'));
      if (!selectCanLocate(getState())) throw failure('location_needed');
    }
    const status = online ? 'online' : 'offline';
    const switched = dispatch(riderApi.endpoints.putDuty.initiate({ status }, UNTRACKED));
    void dispatch(riderReceived(await switched.unwrap()));
    void dispatch(refreshOrders());
  };
}
