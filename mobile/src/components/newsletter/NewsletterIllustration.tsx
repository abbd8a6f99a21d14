import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

/** A front page in an open envelope, for a GradientPanel. */
export function NewsletterIllustration(): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={96} height={104} viewBox="0 0 96 104">
        <Path d="M4 54 48 22l44 32v38H4z" fill={colors.gradientStart} />
        <G transform="rotate(4 48 44)">
          <Rect
            x={17}
            y={6}
            width={62}
            height={78}
            rx={7}
            fill={colors.onPrimary}
          />
          <Rect
            x={24}
            y={13}
            width={48}
            height={25}
            rx={4}
            fill={colors.primary}
          />
          <Path d="M50 16l-8 11h5l-1 8 8-11h-5z" fill={colors.highlight} />
          <Rect
            x={24}
            y={43}
            width={36}
            height={4}
            rx={2}
            fill={colors.gradientStart}
          />
          <Rect
            x={24}
            y={51}
            width={48}
            height={3}
            rx={1.5}
            fill={colors.onPrimaryMuted}
          />
          <Rect
            x={24}
            y={57}
            width={48}
            height={3}
            rx={1.5}
            fill={colors.onPrimaryMuted}
          />
          <Rect
            x={24}
            y={63}
            width={40}
            height={3}
            rx={1.5}
            fill={colors.onPrimaryMuted}
          />
        </G>
        <Path
          d="M4 54l44 25 44-25v40a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8z"
          fill={colors.gradientHighlight}
        />
        <Path
          d="M7 100l36-24a9 9 0 0 1 10 0l36 24a8 8 0 0 1-5 2H12a8 8 0 0 1-5-2z"
          fill={colors.onPrimaryMuted}
        />
        <Circle cx={48} cy={82} r={6} fill={colors.highlight} />
      </Svg>
    </View>
  );
}
