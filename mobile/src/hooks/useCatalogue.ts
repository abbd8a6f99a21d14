import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import type {CatalogueReader, CatalogueSnapshot} from '../catalogue/types';
import {useServices} from '../context/ServicesContext';
import type {SyncStatus} from '../sync/types';

/** Subscribes to one field of the catalogue snapshot. */
export function useCatalogueField<Field extends keyof CatalogueSnapshot>(
  field: Field,
): CatalogueSnapshot[Field] {
  const {catalogue} = useServices();
  return useSyncExternalStore(
    useCallback(listener => catalogue.subscribe(listener), [catalogue]),
    () => catalogue.getSnapshot()[field],
  );
}

/** Returns whether a sync has ever completed on this device. */
export function useHasSynced(): boolean {
  return useCatalogueField('lastSyncAtMs') !== null;
}

export function useSyncStatus(): SyncStatus {
  const {catalogueSync} = useServices();
  return useSyncExternalStore(
    useCallback(listener => catalogueSync.subscribe(listener), [catalogueSync]),
    () => catalogueSync.getStatus(),
  );
}

type ReadCatalogue<Data> = (catalogue: CatalogueReader) => Promise<Data>;

export interface CatalogueRead<Data> {
  /** The latest result, which stays while a newer read runs. */
  data: Data | undefined;
  /** True until the current `readData` has settled once. */
  isLoading: boolean;
  hasFailed: boolean;
  retryRead(): void;
}

/**
 * Runs `readData`, which must be memoized, and again after each catalogue change. A covered
 * screen reads the changes when it regains focus.
 */
export function useCatalogueRead<Data>(
  readData: ReadCatalogue<Data>,
): CatalogueRead<Data> {
  const {catalogue} = useServices();
  const navigation = useContext(NavigationContext);
  const [result, setResult] = useState<{
    source?: ReadCatalogue<Data>;
    data?: Data;
    hasFailed: boolean;
  }>({hasFailed: false});
  const runReadRef = useRef<() => Promise<void>>(null);

  // A layout effect lets the storage read overlap the first paint.
  useLayoutEffect(() => {
    let isActive = true;
    let isReading = false;
    let readVersion: number;
    // Reads one at a time, so a burst of changes during a sync costs one more read.
    async function runRead(): Promise<void> {
      if (isReading) {
        return;
      }
      isReading = true;
      readVersion = catalogue.getSnapshot().version;
      const outcome = await readData(catalogue).then(
        data => ({data, hasFailed: false}),
        () => ({hasFailed: true}),
      );
      isReading = false;
      if (isActive) {
        setResult({source: readData, ...outcome});
        readChanges();
      }
    }
    function readChanges(): void {
      const isFocused = navigation?.isFocused() ?? true;
      if (isFocused && catalogue.getSnapshot().version !== readVersion) {
        void runRead();
      }
    }
    runReadRef.current = runRead;
    void runRead();
    const unsubscribe = catalogue.subscribe(readChanges);
    const removeFocusListener = navigation?.addListener('focus', readChanges);
    return () => {
      isActive = false;
      unsubscribe();
      removeFocusListener?.();
    };
  }, [catalogue, navigation, readData]);

  return {
    data: result.data,
    isLoading: result.source !== readData,
    hasFailed: result.hasFailed,
    retryRead: useCallback(() => runReadRef.current?.(), []),
  };
}
