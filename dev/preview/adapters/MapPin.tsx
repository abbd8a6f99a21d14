import type {Coordinates} from '@voltagora/domain';
import * as leaflet from 'leaflet';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarker} from '../../../mobile/src/platform';
import {Glyph} from '../Glyph';

interface MapPosition extends Coordinates {
  map: leaflet.Map;
}

function MapOverlay({
  map,
  lat,
  lng,
  zIndexOffset,
  children,
}: MapPosition & {zIndexOffset: number; children: ReactNode}): ReactElement {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = leaflet.divIcon({
      html: element,
      className: '',
      iconSize: [0, 0],
    });
    const layer = leaflet
      .marker([lat, lng], {icon, zIndexOffset, keyboard: false})
      .addTo(map);
    return () => {
      layer.remove();
    };
  }, [element, map, lat, lng, zIndexOffset]);

  return createPortal(children, element);
}

export function UserPositionDot(position: MapPosition): ReactElement {
  return (
    <MapOverlay {...position} zIndexOffset={-1000}>
      <div className="map-user" role="img" aria-label="Your location" />
    </MapOverlay>
  );
}

interface MapPinProps {
  map: leaflet.Map;
  marker: MapMarker;
  onPress(markerId: string): void;
}

export function MapPin({map, marker, onPress}: MapPinProps): ReactElement {
  const {id, lat, lng, type, title, count, color, isSelected} = marker;
  return (
    <MapOverlay
      map={map}
      lat={lat}
      lng={lng}
      zIndexOffset={isSelected ? 1000 : 0}>
      <button
        className="map-pin"
        data-type={type}
        style={{backgroundColor: color}}
        aria-label={title}
        aria-pressed={isSelected}
        onClick={() => onPress(id)}>
        {type === 'cluster' ? (
          count
        ) : (
          <Glyph
            name={type === 'store' ? 'storefront' : 'package-variant-closed'}
          />
        )}
      </button>
    </MapOverlay>
  );
}
