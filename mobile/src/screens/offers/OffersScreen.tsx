import {useEffect, type ReactNode} from 'react';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ListSkeleton} from '../../components/Skeleton';
import {useServices} from '../../context/ServicesContext';
import type {ScreenProps} from '../../navigation/routes';
import {FilteredOffers} from './components/FilteredOffers';
import {OffersLoader} from './components/OffersLoader';

export function OffersScreen({navigation}: ScreenProps<'Offers'>): ReactNode {
  const {catalogueSync} = useServices();
  // The last scheduled sync can be 12 hours old.
  useEffect(() => {
    void catalogueSync.runSync();
  }, [catalogueSync]);

  return (
    <Screen>
      <ScreenHeader title="Offers">
        <IconButton
          icon="vibrate"
          label="Shaker"
          onPress={() => navigation.navigate('Shaker')}
        />
      </ScreenHeader>
      <OffersLoader skeleton={<ListSkeleton />}>
        {offers => <FilteredOffers offers={offers} />}
      </OffersLoader>
    </Screen>
  );
}
