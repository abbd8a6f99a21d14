import {useState, type ReactNode} from 'react';
import {RefreshControl} from 'react-native';
import {BrandMark} from '../../components/BrandMark';
import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueGate} from '../../components/sync/CatalogueGate';
import {useTheme} from '../../context/ThemeContext';
import {syncCatalogueNow} from '../../features/lifecycle/syncThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {ScreenProps} from '../../navigation/routes';
import {CategoryShortcuts} from './components/CategoryShortcuts';
import {FeaturedProducts} from './components/FeaturedProducts';
import {NotificationsButton} from './components/NotificationsButton';
import {OfferCarousel} from './components/OfferCarousel';
import {LatestNewsletter} from './components/LatestNewsletter';
import {RecentlyViewed} from './components/RecentlyViewed';
import {SearchBar} from './components/SearchBar';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactNode {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCatalogue(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(syncCatalogueNow());
    setIsRefreshing(false);
  }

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
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshCatalogue}
              tintColor={colors.primaryText}
              colors={[colors.primary]}
            />
          }>
          <SearchBar />
          <OfferCarousel />
          <FeaturedProducts type="top" />
          <FeaturedProducts type="new" />
          <CategoryShortcuts />
          <LatestNewsletter />
          <RecentlyViewed />
        </ScreenScrollView>
      </CatalogueGate>
    </Screen>
  );
}
