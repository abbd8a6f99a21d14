import type {Coordinates} from '@voltagora/domain';
import type {LatLng, Region} from 'react-native-maps';
import type {MapRegion} from '../../viewPorts';

export function convertToLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

export function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

export function convertFromNativeRegion(region: Region): MapRegion {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  return {
    lat: latitude,
    lng: longitude,
    latDelta: latitudeDelta,
    // The span is east minus west, which is negative across the antimeridian.
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
