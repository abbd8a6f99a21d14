import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {MOTION_DURATION_MS} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is one switch, so the whole row is the touch target and has one accessible name. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.accent : colors.switchTrack},
          ]}>
          <Animated.View
            style={[
              styles.thumb,
              {backgroundColor: colors.onPrimary},
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 48, height: 28, padding: 3, borderRadius: 14},
  thumb: {width: 22, height: 22, borderRadius: 11},
});
