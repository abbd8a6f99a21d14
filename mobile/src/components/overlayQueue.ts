import {useId, useLayoutEffect, useSyncExternalStore} from 'react';
import {createEmitter} from '../utils/emitter';

/** In request order. */
const queuedIds = new Set<string>();
const queueChanges = createEmitter();

export function hasVisibleOverlay(): boolean {
  return queuedIds.size > 0;
}

/**
 * Queues the calling overlay while `isRequested`, and returns whether it is first in the queue.
 * iOS drops a modal that is presented while another is visible.
 */
export function useOverlayQueue(isRequested: boolean): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!isRequested) {
      return;
    }
    queuedIds.add(id);
    queueChanges.emit();
    return () => {
      queuedIds.delete(id);
      queueChanges.emit();
    };
  }, [id, isRequested]);
  return useSyncExternalStore(queueChanges.subscribe, () => {
    const [firstId = id] = queuedIds;
    return isRequested && firstId === id;
  });
}
