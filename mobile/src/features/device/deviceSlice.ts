import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {signedIn, signedOut} from '../account/accountSlice';
import {serverSyncRequested} from '../lifecycle/lifecycleSlice';

export interface DeviceRegistration {
  userId: string | null;
  pushEnabled: boolean;
}

interface DeviceState {
  /** What the server last acknowledged; null when it must be sent again. */
  registration: DeviceRegistration | null;
  /** True while the keychain still holds the device token of a previous account. */
  isTokenStale: boolean;
}

const initialState: DeviceState = {registration: null, isTokenStale: false};

/** Makes the next sync register the device and read its alerts again. */
export const registrationInvalidated = createAction(
  'device/registrationInvalidated',
);

/** Dispatched when the server has the device token attached to an account that is not signed in. */
export const deviceTokenRejected = createAction('device/deviceTokenRejected');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceRegistered(state, action: PayloadAction<DeviceRegistration>) {
      state.registration = action.payload;
    },
    deviceTokenReplaced: () => initialState,
  },
  extraReducers: builder => {
    builder
      .addMatcher(isAnyOf(signedOut, deviceTokenRejected), state => {
        state.isTokenStale = true;
      })
      // A password reset or a database restore deletes the server's record of the device.
      .addMatcher(
        isAnyOf(registrationInvalidated, serverSyncRequested, signedIn),
        state => {
          state.registration = null;
        },
      );
  },
  selectors: {
    selectRegistration: state => state.registration,
    selectIsDeviceTokenStale: state => state.isTokenStale,
  },
});

export const {deviceRegistered, deviceTokenReplaced} = deviceSlice.actions;
export const {selectRegistration, selectIsDeviceTokenStale} =
  deviceSlice.selectors;
