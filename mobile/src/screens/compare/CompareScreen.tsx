import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {TextButton} from '../../components/TextButton';
import {
  comparisonChanged,
  MAX_COMPARED_COUNT,
  selectComparedIds,
} from '../../features/browsing/browsingSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useProducts} from '../../hooks/useProducts';
import type {ScreenProps} from '../../navigation/routes';
import {PAGE_MARGIN} from '../../theme';
import {buildComparisonRows} from './comparisonRows';
import {ComparisonTable} from './components/ComparisonTable';

export function CompareScreen({navigation}: ScreenProps<'Compare'>): ReactNode {
  const dispatch = useAppDispatch();
  const {
    data: productsById,
    hasFailed,
    retryRead,
  } = useProducts(useAppSelector(selectComparedIds));
  const [showsDifferencesOnly, setShowsDifferencesOnly] = useState(false);
  const products = [...(productsById?.values() ?? [])];
  const canDiffer = products.length > 1;
  const rows = buildComparisonRows(products).filter(
    row => row.isDifferent || !(showsDifferencesOnly && canDiffer),
  );

  function renderBody(): ReactNode {
    if (!productsById) {
      return hasFailed ? <ErrorState onRetry={retryRead} /> : <ListSkeleton />;
    }
    return products.length > 0 ? (
      <ComparisonTable products={products} rows={rows} />
    ) : (
      <EmptyState
        icon="compare-horizontal"
        title="Nothing to compare yet"
        message={`Tap the two arrows at the top of a product to line up to ${MAX_COMPARED_COUNT} side by side.`}
        action={{
          label: 'Browse',
          onPress: () => navigation.popTo('Tabs', {screen: 'CatalogueTab'}),
        }}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Compare">
        {products.length > 0 && (
          <TextButton
            label="Start over"
            onPress={() => dispatch(comparisonChanged([]))}
          />
        )}
      </ScreenHeader>
      <OfflineBanner />
      {canDiffer && (
        <SwitchRow
          title="Differences only"
          isOn={showsDifferencesOnly}
          onChange={setShowsDifferencesOnly}
          style={styles.switchRow}
        />
      )}
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switchRow: {minHeight: 44, paddingHorizontal: PAGE_MARGIN, paddingTop: 0},
});
