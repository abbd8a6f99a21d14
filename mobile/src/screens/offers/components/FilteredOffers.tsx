import {useFocusEffect} from '@react-navigation/native';
import type {WebOffer} from '@voltagora/domain';
import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CatalogueReader, OfferCategory} from '../../../catalogue/types';
import {Chip, ChipRow} from '../../../components/Chip';
import {EmptyState} from '../../../components/EmptyState';
import {selectIsForeground} from '../../../features/lifecycle/lifecycleSlice';
import {listOffersEndingSoon} from '../../../features/offers/offerPeriod';
import {
  listNewOffers,
  offersSeen,
  selectSeenOfferIds,
} from '../../../features/offers/offersSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useCatalogueRead} from '../../../hooks/useCatalogue';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {formatCount} from '../../../utils/formatting';
import {OfferList} from './OfferList';

const EMPTY_TITLES: Record<string, string> = {
  new: 'You’ve seen them all',
  endingSoon: 'Nothing ends soon',
};

function readOfferCategories(
  catalogue: CatalogueReader,
): Promise<readonly OfferCategory[]> {
  return catalogue.getOfferCategories();
}

// Records `offers` as seen, and returns those that were unseen when the screen opened.
function useNewOffers(offers: readonly WebOffer[]): ReadonlySet<WebOffer> {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [initialSeenIds] = useState(useAppSelector(selectSeenOfferIds));
  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        dispatch(offersSeen(offers.map(offer => offer.id)));
      }
    }, [dispatch, isForeground, offers]),
  );
  return useMemo(
    () => new Set(listNewOffers(offers, initialSeenIds)),
    [initialSeenIds, offers],
  );
}

/** The filter chips, and the `offers` that the selected one matches. */
export function FilteredOffers({
  offers,
}: {
  offers: readonly WebOffer[];
}): ReactNode {
  const nowMs = useCurrentTime();
  const newOffers = useNewOffers(offers);
  const {data: categories} = useCatalogueRead(readOfferCategories);
  const [filterId, setFilterId] = useState('all');
  const filters = useMemo(
    () => [
      {id: 'all', name: 'All', offers},
      {id: 'new', name: 'New', offers: [...newOffers]},
      {
        id: 'endingSoon',
        name: 'Ending soon',
        offers: listOffersEndingSoon(offers, nowMs),
      },
      ...(categories ?? []),
    ],
    [categories, newOffers, nowMs, offers],
  );
  const matchingOffers = filters.find(({id}) => id === filterId)?.offers ?? [];

  return (
    <>
      <View role="radiogroup" aria-label="Show offers" style={styles.chips}>
        <ChipRow>
          {filters.map(({id, name, offers: {length: offerCount}}) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              aria-label={`${name}, ${formatCount(offerCount, 'offer')}`}
              count={offerCount}
              isSelected={id === filterId}
              onPress={() => setFilterId(id)}
            />
          ))}
        </ChipRow>
      </View>
      {matchingOffers.length > 0 ? (
        <OfferList
          key={filterId}
          offers={matchingOffers}
          newOffers={newOffers}
          nowMs={nowMs}
        />
      ) : (
        <EmptyState
          icon="tag-check-outline"
          title={EMPTY_TITLES[filterId] ?? 'These offers have ended'}
          message="Our other offers are still running."
          action={{label: 'Show all offers', onPress: () => setFilterId('all')}}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({chips: {paddingBottom: 4}});
