import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Fix, LocationAccess, Permission } from '@/src/services';

export interface Permissions {
  location: LocationAccess;
  notifications: Permission;
}

interface PhoneState {
  onScreen: boolean;
  permissions: Permissions;
  latestFix: Fix | null;
  /** The screen that a tapped push or an interrupted delivery last asked for. */
  screenRequest: { path: string; opened: boolean } | null;
}

const initialState: PhoneState = {
  onScreen: false,
  permissions: {
    location: { foreground: 'unasked', background: 'unasked', precise: true, switchedOn: true },
    notifications: 'unasked',
  },
  latestFix: null,
  screenRequest: null,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    onScreenChanged(state, { payload }: PayloadAction<boolean>) {
      state.onScreen = payload;
    },
    permissionsRead({ permissions }, { payload }: PayloadAction<Partial<Permissions>>) {
      Object.assign(permissions.location, payload.location);
      permissions.notifications = payload.notifications ?? permissions.notifications;
    },
    fixReceived(state, { payload }: PayloadAction<Fix>) {
      state.latestFix = payload;
    },
    screenRequested(state, { payload }: PayloadAction<string>) {
      state.screenRequest = { path: payload, opened: false };
    },
    requestedScreenOpened({ screenRequest }) {
      if (screenRequest) screenRequest.opened = true;
    },
  },
  selectors: {
    selectLatestFix: (state) => state.latestFix,
  },
});

export const {
  onScreenChanged,
  permissionsRead,
  fixReceived,
  screenRequested,
  requestedScreenOpened,
} = phoneSlice.actions;
export const { selectLatestFix } = phoneSlice.selectors;
