import {useEffect, useState} from 'react';
import {AdminClient} from '../../host/AdminClient';
import {API_PATH} from '../../host/routes';

const POLL_INTERVAL_MS = 2000;

export const admin = new AdminClient(API_PATH);

/** Returns the latest result of `loadItems`, whose identity must be stable. */
export function usePolledList<Item>(loadItems: () => Promise<Item[]>): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    function refreshItems(): void {
      // The last list stays while the server restarts.
      loadItems().then(setItems, () => undefined);
    }
    refreshItems();
    const timer = setInterval(refreshItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [loadItems]);
  return items;
}
