import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {MOTION_DURATION_MS, type ColorToken} from '../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({
  label,
  fraction,
  color = 'accent',
}: ProgressBarProps): ReactNode {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, {duration: MOTION_DURATION_MS}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.border}]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {alignSelf: 'stretch', height: 8, borderRadius: 4, overflow: 'hidden'},
  fill: {height: 8, borderRadius: 4},
});
