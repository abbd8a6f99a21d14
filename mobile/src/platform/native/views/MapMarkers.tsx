import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {Coordinates} from '@voltagora/domain';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Marker, type MapMarkerProps} from 'react-native-maps';
import type {MapMarker} from '../../viewPorts';
import {convertToLatLng} from '../conversions/mapRegion';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const VIEW_TRACKING_DURATION_MS = 500;
const FOREGROUND_COLOR = '#FFFFFF';
const USER_POSITION_COLOR = '#2563EB';
const ICON_NAMES = {
  store: 'storefront',
  pickup_point: 'package-variant-closed',
} as const;

/**
 * The map redraws a tracked marker's bitmap on every frame, so tracking stops after the
 * first frames. Change `key` to draw different children.
 */
function StaticMarker(props: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsTracking(false),
      VIEW_TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking} />
  );
}

interface StoreMarkerProps {
  marker: MapMarker;
  onPress(): void;
}

export function StoreMarker({marker, onPress}: StoreMarkerProps): ReactElement {
  const {type, count, color, isSelected} = marker;
  return (
    <StaticMarker
      key={[type, count, color, isSelected].join()}
      coordinate={convertToLatLng(marker)}
      accessibilityLabel={marker.title}
      zIndex={isSelected ? 2 : 1}
      onPress={onPress}>
      <View collapsable={false} style={styles.touchTarget}>
        <View
          style={[
            styles.pin,
            styles[type],
            isSelected && styles.selected,
            {backgroundColor: color},
          ]}>
          {type === 'cluster' ? (
            <Text allowFontScaling={false} style={styles.count}>
              {count}
            </Text>
          ) : (
            <MaterialDesignIcons
              name={ICON_NAMES[type]}
              size={isSelected ? 26 : 18}
              color={FOREGROUND_COLOR}
            />
          )}
        </View>
      </View>
    </StaticMarker>
  );
}

export function UserMarker({position}: {position: Coordinates}): ReactElement {
  return (
    <StaticMarker
      coordinate={convertToLatLng(position)}
      accessibilityLabel="Your location">
      <View collapsable={false} style={styles.userPosition} />
    </StaticMarker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: FOREGROUND_COLOR,
  },
  store: {width: 36, height: 36, borderRadius: 24},
  pickup_point: {width: 34, height: 34, borderRadius: 10},
  cluster: {width: 44, height: 44, borderRadius: 24, borderWidth: 3},
  selected: {width: 48, height: 48, borderWidth: 3},
  count: {color: FOREGROUND_COLOR, fontSize: 13, fontWeight: '800'},
  userPosition: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: FOREGROUND_COLOR,
    backgroundColor: USER_POSITION_COLOR,
  },
});
