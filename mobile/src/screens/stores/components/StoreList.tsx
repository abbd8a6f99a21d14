import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {gridStyles} from '../../../components/gridStyles';
import {usePlatform} from '../../../context/ServicesContext';
import {useWideColumnCount} from '../../../hooks/useColumnCount';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import {createRouteLink} from '../../../utils/externalLinks';
import type {StoreEntry} from '../storeDistances';
import {StoreCard} from './StoreCard';

interface StoreListProps {
  entries: readonly StoreEntry[];
  nearestId: string | undefined;
  selectedId: string | undefined;
  onClearSearch(): void;
}

export function StoreList({
  entries,
  nearestId,
  selectedId,
  onClearSearch,
}: StoreListProps): ReactNode {
  const {operatingSystem} = usePlatform().config;
  const [openLink, fallbackSheet] = useLinkOpener();
  const columnCount = useWideColumnCount();
  const listRef = useRef<FlashListRef<StoreEntry>>(null);
  useEffect(() => {
    const index = entries.findIndex(entry => entry.store.id === selectedId);
    if (index > 0) {
      void listRef.current?.scrollToIndex({index, animated: false});
    } else {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
  }, [entries, selectedId]);

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No stores match"
        message="Check the spelling, or try the name of a nearby city."
        action={{label: 'Show all stores', onPress: onClearSearch}}
      />
    );
  }
  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.store.id}
        renderItem={({item: {store, distanceKm}}) => (
          <View style={gridStyles.cell}>
            <StoreCard
              store={store}
              distanceKm={distanceKm}
              isNearest={store.id === nearestId}
              isSelected={store.id === selectedId}
              onRoute={() => openLink(createRouteLink(store, operatingSystem))}
            />
          </View>
        )}
        numColumns={columnCount}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={gridStyles.content}
      />
      {fallbackSheet}
    </View>
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
