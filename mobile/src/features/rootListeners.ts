import type {StartListening} from '../store';
import {addLifecycleListeners} from './lifecycle/lifecycleListeners';

/** Called after rehydration, so no listener mistakes restored state for a change. */
export function addFeatureListeners(startListening: StartListening): void {
  addLifecycleListeners(startListening);
}
