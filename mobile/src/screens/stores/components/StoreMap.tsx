import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../../components/Card';
import {usePlatform} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {selectIsForeground} from '../../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {MapMarker, MapRegion} from '../../../platform';
import {PAGE_MARGIN, type ThemeColors} from '../../../theme';
import {formatCount} from '../../../utils/formatting';
import {calculateRegion, StoreClusters, type MapPoint} from '../mapGeometry';
import {STORE_APPEARANCES} from '../storeAppearances';
import type {Origin, StoreEntry} from '../storeDistances';

/** The map has no error callback, so a failure is a load that takes longer than this. */
const LOAD_TIMEOUT_MS = 10_000;

interface StoreMapProps {
  /** Not empty. With an `origin`, nearest first. */
  entries: readonly StoreEntry[];
  origin: Origin | null;
  selectedId: string | undefined;
  onSelect(storeId: string): void;
  /** Must be memoized. */
  onFailure(): void;
}

interface MapContent {
  clusters: StoreClusters;
  /** The nearest store, which no cluster may hide. */
  fixedPoints: MapPoint[];
  initialRegion: MapRegion;
}

function createMapContent(
  entries: readonly StoreEntry[],
  origin: Origin | null,
): MapContent {
  const stores = entries.map(entry => entry.store);
  const nearestStores = stores.slice(0, origin ? 1 : 0);
  return {
    clusters: new StoreClusters(stores.slice(nearestStores.length)),
    fixedPoints: nearestStores.map(store => ({type: 'store', store})),
    initialRegion: calculateRegion(
      origin
        ? [...nearestStores, ...(origin.city?.stores ?? [origin.position])]
        : stores,
    ),
  };
}

function createMarker(
  point: MapPoint,
  selectedId: string | undefined,
  colors: ThemeColors,
): MapMarker {
  if (point.type === 'cluster') {
    const {clusterId, getRegion, ...cluster} = point;
    return {
      ...cluster,
      id: `cluster:${clusterId}`,
      title: `Zoom in on ${formatCount(cluster.count, 'location')}`,
      color: colors.gradientStart,
      isSelected: false,
    };
  }
  const {id, type, name, lat, lng} = point.store;
  const color = colors[STORE_APPEARANCES[type].pinColor];
  return {
    id,
    type,
    lat,
    lng,
    color,
    title: name,
    count: 1,
    isSelected: id === selectedId,
  };
}

// Returns the map's `onLoad`. A map that is not on screen does not render, so the timer waits.
function useLoadTimeout(onFailure: () => void): () => void {
  const [hasLoaded, setHasLoaded] = useState(false);
  const isFocused = useIsFocused();
  const isWaiting =
    useAppSelector(selectIsForeground) && isFocused && !hasLoaded;
  useEffect(() => {
    const timer = isWaiting
      ? setTimeout(onFailure, LOAD_TIMEOUT_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting, onFailure]);
  return () => setHasLoaded(true);
}

export function StoreMap({
  entries,
  origin,
  selectedId,
  onSelect,
  onFailure,
}: StoreMapProps): ReactNode {
  const {MapView} = usePlatform();
  const {colors, isDark} = useTheme();
  const mapWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const handleLoad = useLoadTimeout(onFailure);
  const content = useMemo(
    () => createMapContent(entries, origin),
    [entries, origin],
  );
  const [visibleRegion, setVisibleRegion] = useState(content.initialRegion);
  // The region of a pressed cluster holds until the content changes.
  const [zoom, setZoom] = useState<{content: MapContent; region: MapRegion}>();
  const points = [
    ...content.clusters.listPoints(visibleRegion, mapWidth),
    ...content.fixedPoints,
  ];
  const markers = points.map(point => createMarker(point, selectedId, colors));

  function handleMarkerPress(markerId: string): void {
    const point = points[markers.findIndex(marker => marker.id === markerId)];
    if (point?.type === 'cluster') {
      setZoom({content, region: point.getRegion()});
    } else if (point) {
      onSelect(point.store.id);
    }
  }

  return (
    MapView && (
      <Card
        padding={0}
        style={[styles.frame, {backgroundColor: colors.surfaceMuted}]}>
        <MapView
          targetRegion={
            zoom?.content === content ? zoom.region : content.initialRegion
          }
          markers={markers}
          userPosition={origin && !origin.city ? origin.position : null}
          isDark={isDark}
          onRegionChange={setVisibleRegion}
          onMarkerPress={handleMarkerPress}
          onLoad={handleLoad}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1.1,
    marginHorizontal: PAGE_MARGIN,
    marginTop: 6,
    overflow: 'hidden',
  },
});
