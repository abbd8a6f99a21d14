import type {ReactNode} from 'react';
import {BrandMark} from '../../components/BrandMark';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueGate} from '../../components/sync/CatalogueGate';
import {widthStyles} from '../../components/widthStyles';
import {syncCatalogueNow} from '../../features/lifecycle/syncThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {ScreenProps} from '../../navigation/routes';
import {CatalogueSections} from './components/CatalogueSections';
import {NotificationsButton} from './components/NotificationsButton';
import {LatestNewsletter} from './components/LatestNewsletter';
import {RecentlyViewed} from './components/RecentlyViewed';
import {SearchBar} from './components/SearchBar';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactNode {
  const dispatch = useAppDispatch();
  const refreshControl = useRefreshControl(() => dispatch(syncCatalogueNow()));

  return (
    <Screen>
      <ScreenHeader title="Voltagora" leading={<BrandMark />}>
        <IconButton
          icon="heart-outline"
          label="Favourites"
          onPress={() => navigation.push('Favourites')}
        />
        <NotificationsButton />
      </ScreenHeader>
      <CatalogueGate>
        <OfflineBanner />
        <ScreenScrollView
          contentContainerStyle={widthStyles.full}
          refreshControl={refreshControl}>
          <SearchBar />
          <CatalogueSections />
          <LatestNewsletter />
          <RecentlyViewed />
        </ScreenScrollView>
      </CatalogueGate>
    </Screen>
  );
}
