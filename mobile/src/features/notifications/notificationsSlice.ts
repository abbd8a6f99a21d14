import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {PushMessage} from '@voltagora/domain';
import {signedOut} from '../account/accountSlice';
import {deviceTokenRejected} from '../device/deviceSlice';

export const MAX_INBOX_ENTRY_COUNT = 100;
/** Covers the largest batch that the server can deliver again. */
const MAX_RECEIVED_ID_COUNT = 1000;

export interface InboxEntry {
  message: PushMessage;
  isRead: boolean;
}

interface NotificationsState {
  /** Newest first. */
  entries: InboxEntry[];
  /** Newest first. */
  receivedIds: string[];
  isPermissionGranted: boolean;
}

const initialState: NotificationsState = {
  entries: [],
  receivedIds: [],
  isPermissionGranted: false,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    /** The payload is oldest first. */
    messagesReceived(state, action: PayloadAction<PushMessage[]>) {
      const messages = [...action.payload].reverse();
      state.entries = [
        ...messages.map(message => ({message, isRead: false})),
        ...state.entries,
      ].slice(0, MAX_INBOX_ENTRY_COUNT);
      state.receivedIds = [
        ...messages.map(({id}) => id),
        ...state.receivedIds,
      ].slice(0, MAX_RECEIVED_ID_COUNT);
    },
    messagesRead(state, {payload: messageIds}: PayloadAction<string[]>) {
      for (const entry of state.entries) {
        entry.isRead ||= messageIds.includes(entry.message.id);
      }
    },
    permissionChecked(state, {payload: isGranted}: PayloadAction<boolean>) {
      state.isPermissionGranted = isGranted;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(signedOut, deviceTokenRejected), state => {
      state.entries = [];
      state.receivedIds = [];
    });
  },
});

export const {messagesReceived, messagesRead, permissionChecked} =
  notificationsSlice.actions;
