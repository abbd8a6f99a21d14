import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {ProductResults} from '../../components/productList/ProductResults';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueGate} from '../../components/sync/CatalogueGate';
import type {ScreenProps} from '../../navigation/routes';

export function ProductListScreen({
  route,
  navigation,
}: ScreenProps<'ProductList'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={route.params.title}>
        <IconButton
          icon="magnify"
          label="Search"
          onPress={() => navigation.push('Search')}
        />
      </ScreenHeader>
      <CatalogueGate>
        <OfflineBanner />
        <ProductResults
          source={route.params.source}
          layout="grid"
          emptyState={
            <EmptyState
              icon="package-variant"
              title="Nothing here right now"
              message="These products are no longer in our catalogue."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          }
        />
      </CatalogueGate>
    </Screen>
  );
}
