import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PriceAlert} from '@voltagora/domain';
import type {AlertOwner} from '../../services/alertsApi';
import {findByProductId} from '../../utils/findByProductId';
import {signedIn, signedOut} from '../account/accountSlice';
import {deviceTokenReplaced} from '../device/deviceSlice';
import {
  applyAlertEdit,
  createAdditions,
  type AlertEdit,
  type SavedAlert,
} from './alertEdits';

interface AlertsState {
  /** The server's list as last seen, newest first. */
  serverAlerts: SavedAlert[];
  /** Oldest first. They are sent one at a time, so only the first can have reached the server. */
  pendingEdits: AlertEdit[];
  /** Set after the session expired, when the server accepts none from this device. Newest first. */
  deferredAlerts: SavedAlert[];
}

type OwnedAction<Payload> = PayloadAction<Payload & {owner: AlertOwner}>;

const initialState: AlertsState = {
  serverAlerts: [],
  pendingEdits: [],
  deferredAlerts: [],
};

/** Returns the list that the server will have once it has received `pendingEdits`. */
export function applyPendingEdits({
  serverAlerts,
  pendingEdits,
}: AlertsState): SavedAlert[] {
  return pendingEdits.reduce(applyAlertEdit, serverAlerts);
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertAdded(state, {payload}: OwnedAction<SavedAlert>) {
      state.pendingEdits.push({...payload, type: 'add'});
    },
    alertsRemoved(
      state,
      {payload: {owner, productIds}}: OwnedAction<{productIds: string[]}>,
    ) {
      // Cancelling the unsent additions bounds the queue by the number of alerts.
      state.pendingEdits = state.pendingEdits.filter(
        ({type, productId}, index) =>
          index === 0 || type === 'remove' || !productIds.includes(productId),
      );
      for (const {productId} of applyPendingEdits(state)) {
        if (productIds.includes(productId)) {
          state.pendingEdits.push({type: 'remove', owner, productId});
        }
      }
    },
    /** The payload is the first pending edit, with the values that the server stored. */
    editAccepted(state, {payload: edit}: PayloadAction<AlertEdit>) {
      state.pendingEdits.shift();
      state.serverAlerts = applyAlertEdit(state.serverAlerts, edit);
    },
    editRejected(state) {
      state.pendingEdits.shift();
    },
    alertsReceived(
      state,
      {payload: {owner, alerts}}: OwnedAction<{alerts: PriceAlert[]}>,
    ) {
      const {serverAlerts, pendingEdits} = state;
      if (owner === 'guest') {
        // Only this device removes a guest alert, so the server has lost any that it omits.
        const lostAlerts = serverAlerts.filter(
          ({productId}) =>
            !findByProductId(alerts, productId) &&
            !findByProductId(pendingEdits, productId),
        );
        pendingEdits.push(...createAdditions(lostAlerts, owner));
      }
      state.serverAlerts = alerts.map(({productId, baselinePriceCents}) => ({
        productId,
        baselinePriceCents,
        productName: findByProductId(serverAlerts, productId)?.productName,
      }));
    },
    deferredAlertsChanged(state, action: PayloadAction<SavedAlert[]>) {
      state.deferredAlerts = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, state => {
        state.pendingEdits.push(
          ...createAdditions(state.deferredAlerts, 'account'),
        );
        state.deferredAlerts = [];
      })
      .addCase(signedOut, ({deferredAlerts}) => ({
        ...initialState,
        pendingEdits: createAdditions(deferredAlerts, 'guest'),
      }))
      .addCase(deviceTokenReplaced, state => {
        state.serverAlerts = [];
      });
  },
});

export const {
  alertAdded,
  alertsRemoved,
  editAccepted,
  editRejected,
  alertsReceived,
  deferredAlertsChanged,
} = alertsSlice.actions;
