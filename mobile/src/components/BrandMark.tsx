import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

/** The logo, with the same geometry as the app icon and the native launch screens. */
export function BrandMark({size = 36}: {size?: number}): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.logoShade} />
          </LinearGradient>
        </Defs>
        <Rect width={72} height={72} rx={20} fill={`url(#${gradientId})`} />
        <Path
          d="M41 13 21.5 40H34l-3 19 19.5-27H38z"
          fill={colors.onPrimary}
          stroke={colors.onPrimary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
