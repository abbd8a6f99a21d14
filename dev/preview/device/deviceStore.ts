import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../../../mobile/src/platform';
import {ListenerSet} from '../../fakes/ListenerSet';
import {
  DEFAULT_DEVICE_STATE,
  DEVICE_STATE_KEY,
  type DeviceState,
  type DeviceStatePatch,
} from './deviceState';

const MAX_LOG_LENGTH = 100;
type LogName = 'openedUrls' | 'sharedLinks' | 'crashReports';

const listeners = new ListenerSet<void>();
let state = readStoredState();

function applyPatch(base: DeviceState, patch: DeviceStatePatch): DeviceState {
  return {
    ...base,
    ...patch,
    permissions: {...base.permissions, ...patch.permissions},
  };
}

function readStoredState(): DeviceState {
  const json = localStorage.getItem(DEVICE_STATE_KEY) ?? '{}';
  return applyPatch(DEFAULT_DEVICE_STATE, JSON.parse(json));
}

// Keeps the control panel's window in step with the app's frame.
window.addEventListener('storage', () => {
  state = readStoredState();
  listeners.emit();
});

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(patch: DeviceStatePatch): void {
  state = applyPatch(state, patch);
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
  listeners.emit();
}

export function appendToLog<Name extends LogName>(
  name: Name,
  entry: DeviceState[Name][number],
): void {
  updateDeviceState({[name]: [...state[name], entry].slice(-MAX_LOG_LENGTH)});
}

function subscribe(listener: () => void): Unsubscribe {
  return listeners.subscribe(listener);
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribe, getDeviceState);
}
