import {MAX_FAVOURITE_COUNT} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {ClearAllRow} from '../../components/ClearAllRow';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectFavourites} from '../../features/favourites/favouritesSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import type {ScreenProps} from '../../navigation/routes';
import {FavouriteList} from './components/FavouriteList';

export function FavouritesScreen({
  navigation,
}: ScreenProps<'Favourites'>): ReactNode {
  const favourites = useAppSelector(selectFavourites);
  return (
    <Screen>
      <ScreenHeader title="Favourites" />
      {favourites.length === 0 ? (
        <EmptyState
          icon="heart-outline"
          title="No favourites yet"
          message="Tap the heart on any product to keep it here, even with no signal."
          action={{
            label: 'Browse',
            onPress: () => navigation.navigate('CatalogueTab'),
          }}
        />
      ) : (
        <>
          <OfflineBanner />
          <ClearAllRow
            target="favourites"
            summary={`${favourites.length} of ${MAX_FAVOURITE_COUNT} favourites`}
          />
          <FavouriteList favourites={favourites} />
        </>
      )}
    </Screen>
  );
}
