import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RootRoute} from '../../navigation/routes';
import type {ConnectionType} from '../../platform';

interface LifecycleState {
  connectionType: ConnectionType;
  isForeground: boolean;
  /** A route that a feature asked for, kept until the navigator is ready. */
  requestedRoute: RootRoute | null;
}

const initialState: LifecycleState = {
  connectionType: 'offline',
  isForeground: false,
  requestedRoute: null,
};

/** Dispatched once, after rehydration and before any screen or background task runs. */
export const stateRestored = createAction('lifecycle/stateRestored');

/** Dispatched whenever the app becomes both visible and online: at launch, on resume and on reconnection. */
export const serverSyncRequested = createAction(
  'lifecycle/serverSyncRequested',
);

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<ConnectionType>) {
      state.connectionType = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    routeRequested: (state, action: PayloadAction<RootRoute>) => ({
      ...state,
      requestedRoute: action.payload,
    }),
    routeOpened(state) {
      state.requestedRoute = null;
    },
  },
  selectors: {
    selectConnectionType: state => state.connectionType,
    selectIsOffline: state => state.connectionType === 'offline',
    selectIsForeground: state => state.isForeground,
    selectRequestedRoute: state => state.requestedRoute,
  },
});

export const {
  connectionChanged,
  foregroundChanged,
  routeRequested,
  routeOpened,
} = lifecycleSlice.actions;
export const {
  selectConnectionType,
  selectIsOffline,
  selectIsForeground,
  selectRequestedRoute,
} = lifecycleSlice.selectors;
