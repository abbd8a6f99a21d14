import {useId, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';

/** The brand gradient behind its children, whose text uses `onPrimary`. */
export function GradientPanel({
  style,
  children,
  ...viewProps
}: ViewProps): ReactNode {
  const {colors} = useTheme();
  const id = useId();
  return (
    <View
      {...viewProps}
      style={[styles.panel, {backgroundColor: colors.gradientEnd}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={`base${id}`} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
            <RadialGradient id={`highlight${id}`} cx="95%" cy="0%" r="70%">
              <Stop offset="0" stopColor={colors.gradientHighlight} />
              <Stop
                offset="1"
                stopColor={colors.gradientHighlight}
                stopOpacity={0}
              />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#base${id})`} />
          <Rect width="100%" height="100%" fill={`url(#highlight${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: RADII.chip, overflow: 'hidden'},
});
