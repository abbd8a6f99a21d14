import {
  useCallback,
  useEffect,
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

/** Runs `readData`, which must be memoized, and again after each catalogue change. */
export function useCatalogueRead<Data>(
  readData: ReadCatalogue<Data>,
): CatalogueRead<Data> {
  const {catalogue} = useServices();
  const [result, setResult] = useState<{
    source?: ReadCatalogue<Data>;
    data?: Data;
    hasFailed: boolean;
  }>({hasFailed: false});
  const runReadRef = useRef<() => Promise<void>>(null);

  useEffect(() => {
    let isActive = true;
    let isReading = false;
    // Reads one at a time, so a burst of changes during a sync costs one more read.
    async function runRead(): Promise<void> {
      if (isReading) {
        return;
      }
      isReading = true;
      const {version} = catalogue.getSnapshot();
      const outcome = await readData(catalogue).then(
        data => ({data, hasFailed: false}),
        () => ({hasFailed: true}),
      );
      isReading = false;
      if (isActive) {
        setResult({source: readData, ...outcome});
        if (catalogue.getSnapshot().version !== version) {
          void runRead();
        }
      }
    }
    runReadRef.current = runRead;
    void runRead();
    const unsubscribe = catalogue.subscribe(runRead);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [catalogue, readData]);

  return {
    data: result.data,
    isLoading: result.source !== readData,
    hasFailed: result.hasFailed,
    retryRead: useCallback(() => runReadRef.current?.(), []),
  };
}
