import 'leaflet/dist/leaflet.css';
import './MapView.css';
import * as leaflet from 'leaflet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import type {MapRegion, MapViewProps} from '../../../mobile/src/platform';
import {getDeviceState} from '../device/deviceStore';
import {addCountryOutlines} from './countryOutlines';
import {MapPin, UserPositionDot} from './MapPin';

function getVisibleRegion(map: leaflet.Map): MapRegion {
  const bounds = map.getBounds();
  const {lat, lng} = bounds.getCenter();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

function showRegion(map: leaflet.Map, region: MapRegion): void {
  const {lat, lng, latDelta, lngDelta} = region;
  map.fitBounds(
    [
      [lat - latDelta / 2, lng - lngDelta / 2],
      [lat + latDelta / 2, lng + lngDelta / 2],
    ],
    {animate: false},
  );
}

export default function MapView({
  targetRegion,
  markers,
  userPosition,
  isDark,
  onRegionChange,
  onMarkerPress,
  onLoad,
}: MapViewProps): ReactElement {
  const [map, setMap] = useState<leaflet.Map | null>(null);
  const reportRegion = useEffectEvent(onRegionChange);
  const reportLoad = useEffectEvent(onLoad);

  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = leaflet.map(container, {
      renderer: leaflet.svg({padding: 1}),
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      zoomSnap: 0,
      minZoom: 2,
      maxZoom: 18,
    });
    const observer = new ResizeObserver(() => createdMap.invalidateSize());
    observer.observe(container);
    setMap(createdMap);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) {
      return;
    }
    const controller = new AbortController();
    map.on('moveend', () => reportRegion(getVisibleRegion(map)));
    void addCountryOutlines(map, controller.signal).then(() => reportLoad());
    return () => controller.abort();
  }, [map]);

  useEffect(() => {
    if (map) {
      showRegion(map, targetRegion);
    }
  }, [map, targetRegion]);

  return (
    <div className="platform-view map" data-dark={isDark}>
      {getDeviceState().mapStatus === 'available' && <div ref={attachMap} />}
      {map && userPosition && <UserPositionDot map={map} {...userPosition} />}
      {map &&
        markers.map(marker => (
          <MapPin
            key={marker.id}
            map={map}
            marker={marker}
            onPress={onMarkerPress}
          />
        ))}
    </div>
  );
}
