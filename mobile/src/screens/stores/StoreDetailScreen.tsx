import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueListLoader} from '../../components/sync/CatalogueListLoader';
import {usePlatform} from '../../context/ServicesContext';
import {useLinkOpener} from '../../hooks/useLinkOpener';
import type {ScreenProps} from '../../navigation/routes';
import {createRouteLink} from '../../utils/externalLinks';
import {StoreFacts} from './components/StoreFacts';
import {STORE_APPEARANCES} from './storeAppearances';
import {useStores} from './useStores';

export function StoreDetailScreen({
  route,
  navigation,
}: ScreenProps<'StoreDetail'>): ReactNode {
  const {operatingSystem} = usePlatform().config;
  const read = useStores();
  const store = read.data?.find(({id}) => id === route.params.storeId);
  const [openLink, fallbackSheet] = useLinkOpener();
  const missingState = (
    <EmptyState
      icon="store-off-outline"
      title="No longer listed"
      message="This location has been removed. Another one may be close by."
      action={{label: 'Back to stores', onPress: navigation.goBack}}
    />
  );
  return (
    <Screen
      footer={
        store && (
          <Button
            label="Route"
            icon="directions"
            onPress={() => openLink(createRouteLink(store, operatingSystem))}
          />
        )
      }>
      <ScreenHeader title={STORE_APPEARANCES[store?.type ?? 'store'].label} />
      <CatalogueListLoader read={read} emptyState={missingState}>
        {() =>
          store ? (
            <StoreFacts store={store} onOpenLink={openLink} />
          ) : (
            missingState
          )
        }
      </CatalogueListLoader>
      {fallbackSheet}
    </Screen>
  );
}
