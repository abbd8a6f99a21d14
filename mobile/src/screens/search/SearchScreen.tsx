import {
  memo,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type {ProductSource} from '../../catalogue/types';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ProductResults} from '../../components/productList/ProductResults';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {CatalogueGate} from '../../components/sync/CatalogueGate';
import {querySubmitted} from '../../features/browsing/browsingSlice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useAppStore';
import {SearchSuggestions} from './components/SearchSuggestions';
import {useRemoteCodeLookup} from './useRemoteCodeLookup';

function NoResults(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="magnify-close"
      title="No products found"
      message="Check the spelling, or try a brand, a model or a product code."
      action={{
        label: 'Browse the catalogue',
        onPress: () =>
          navigation.navigate('CatalogueTab', {
            state: {routes: [{name: 'Categories'}]},
          }),
      }}
    />
  );
}

const NO_RESULTS = <NoResults />;

interface SearchBodyProps {
  text: string;
  onSelectQuery(text: string): void;
  onProductOpen(): void;
}

const SearchBody = memo(function SearchBodyView({
  text,
  onSelectQuery,
  onProductOpen,
}: SearchBodyProps): ReactNode {
  const source = useMemo<ProductSource>(() => ({type: 'search', text}), [text]);
  useRemoteCodeLookup(text);
  return (
    <CatalogueGate>
      {text === '' ? (
        <SearchSuggestions onSelectQuery={onSelectQuery} />
      ) : (
        <>
          <OfflineBanner offlineLabel="Offline results" />
          <ProductResults
            source={source}
            layout="list"
            emptyState={NO_RESULTS}
            onProductOpen={onProductOpen}
          />
        </>
      )}
    </CatalogueGate>
  );
});

export function SearchScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [inputText, setInputText] = useState('');
  // Keeps `saveQuery` stable, so a keystroke redraws only the rows that change.
  const inputTextRef = useRef(inputText);
  const saveQuery = useCallback(
    () => dispatch(querySubmitted(inputTextRef.current)),
    [dispatch],
  );
  const changeText = useCallback((nextText: string) => {
    inputTextRef.current = nextText;
    setInputText(nextText);
  }, []);
  const text = useDeferredValue(inputText.trim());

  return (
    <Screen>
      <ScreenHeader
        title={
          <SearchField
            autoFocus
            label="Search products or codes"
            value={inputText}
            onChangeText={changeText}
            onSubmitEditing={saveQuery}
          />
        }
      />
      <SearchBody
        text={text}
        onSelectQuery={changeText}
        onProductOpen={saveQuery}
      />
    </Screen>
  );
}
