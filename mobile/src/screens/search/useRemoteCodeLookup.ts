import {useEffect} from 'react';
import {EMPTY_FILTERS} from '../../catalogue/types';
import {useServices} from '../../context/ServicesContext';

const CODE_PATTERN = /^(?=.*\d)[\w./-]{4,64}$/;
const DEBOUNCE_MS = 500;

/** Asks the server for `text` when it looks like a code and matches nothing locally. A hit enters the catalogue. */
export function useRemoteCodeLookup(text: string): void {
  const {catalogue, catalogueSync, toasts} = useServices();
  useEffect(() => {
    async function lookUpCode(): Promise<void> {
      try {
        const {totalCount, isPartialMatch} = await catalogue.queryProducts({
          source: {type: 'search', text},
          sort: 'relevance',
          filters: EMPTY_FILTERS,
        });
        if (totalCount === 0 || isPartialMatch) {
          await catalogueSync.lookUpCode(text);
        }
      } catch (error) {
        toasts.showError(error, lookUpCode);
      }
    }
    if (CODE_PATTERN.test(text)) {
      const timer = setTimeout(lookUpCode, DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [catalogue, catalogueSync, text, toasts]);
}
