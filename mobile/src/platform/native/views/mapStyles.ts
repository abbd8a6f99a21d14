import type {MapStyleElement} from 'react-native-maps';

// Other businesses' pins would compete with the stores'.
export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...LIGHT_MAP_STYLE,
  {elementType: 'geometry', stylers: [{color: '#1E293B'}]},
  {elementType: 'labels.text.fill', stylers: [{color: '#CBD5E1'}]},
  {elementType: 'labels.text.stroke', stylers: [{color: '#0F172A'}]},
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{color: '#64748B'}],
  },
  {featureType: 'road', elementType: 'geometry', stylers: [{color: '#334155'}]},
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{color: '#475569'}],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{color: '#0F172A'}],
  },
];
