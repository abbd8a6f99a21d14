import {useEffect, type ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewProps,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {BLOCK_GAP, PAGE_MARGIN, RADII} from '../theme';
import {Card} from './Card';

/** A pulsing container of SkeletonBlocks, exposed as one loading indicator. */
export function Skeleton({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, {duration: 800}), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = RADII.badge,
}: SkeletonBlockProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      style={{width, height, borderRadius, backgroundColor: colors.border}}
    />
  );
}

/** The loading state of a screen that lists cards with a picture and text. */
export function ListSkeleton({rowCount = 4}: {rowCount?: number}): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {Array.from({length: rowCount}, (_row, index) => (
        <Card key={index} padding={10} style={styles.row}>
          <SkeletonBlock width={84} height={84} borderRadius={RADII.input} />
          <View style={styles.rowText}>
            <SkeletonBlock width="35%" height={10} />
            <SkeletonBlock width="90%" />
            <SkeletonBlock width="45%" height={18} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: BLOCK_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  rowText: {flex: 1, gap: 10},
});
