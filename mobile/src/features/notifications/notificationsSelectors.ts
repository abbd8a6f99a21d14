import {createSelector} from '@reduxjs/toolkit';
import type {PushMessage} from '@voltagora/domain';
import type {RootState} from '../../store';
import {selectExpiredAccount} from '../account/accountSlice';
import {selectSettings} from '../settings/settingsSlice';

const BROADCAST_TYPES: readonly PushMessage['type'][] = [
  'new_offers',
  'newsletter',
];

/** Returns whether the push setting is on and the system permits notifications. */
export function selectIsPushActive(state: RootState): boolean {
  return (
    selectSettings(state).pushEnabled && state.notifications.isPermissionGranted
  );
}

/** Newest first. The messages of an account whose session has expired are hidden. */
export const selectInboxEntries = createSelector(
  [(state: RootState) => state.notifications.entries, selectExpiredAccount],
  (entries, expiredAccount) =>
    expiredAccount
      ? entries.filter(({message}) => BROADCAST_TYPES.includes(message.type))
      : entries,
);

export function selectUnreadCount(state: RootState): number {
  return selectInboxEntries(state).filter(entry => !entry.isRead).length;
}
