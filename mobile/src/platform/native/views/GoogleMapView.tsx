import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapViewProps} from '../../viewPorts';
import {
  convertFromNativeRegion,
  convertToNativeRegion,
} from '../conversions/mapRegion';
import {StoreMarker, UserMarker} from './MapMarkers';
import {DARK_MAP_STYLE, LIGHT_MAP_STYLE} from './mapStyles';

const ANIMATION_DURATION_MS = 350;

export function GoogleMapView({
  targetRegion,
  markers,
  userPosition,
  isDark,
  onRegionChange,
  onMarkerPress,
  onLoad,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToNativeRegion(targetRegion));
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(
        convertToNativeRegion(targetRegion),
        durationMs,
      );
    }
  }, [isReady, targetRegion, durationMs]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      // Android reads userInterfaceStyle only at mount, so customMapStyle carries the theme.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={region =>
        onRegionChange(convertFromNativeRegion(region))
      }>
      {markers.map(marker => (
        <StoreMarker
          key={marker.id}
          marker={marker}
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
      {userPosition && <UserMarker position={userPosition} />}
    </MapView>
  );
}
