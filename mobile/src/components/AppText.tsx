import type {ReactNode} from 'react';
import {PixelRatio, StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  type ColorToken,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

// A multi-line limit grows with the font scale, so large text is not truncated earlier.
function scaleLineLimit(lineCount: number): number {
  return lineCount > 1
    ? Math.round(lineCount * Math.max(1, PixelRatio.getFontScale()))
    : lineCount;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  numberOfLines,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      numberOfLines={numberOfLines && scaleLineLimit(numberOfLines)}
      {...textProps}
      style={[
        variantStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}

/** Text that screen readers announce when it changes, such as a result count or an error. */
export function LiveText(props: AppTextProps & {children: string}): ReactNode {
  useAnnouncement(props.children);
  // Unlike View, the native Text ignores `aria-live`.
  return <AppText accessibilityLiveRegion="polite" {...props} />;
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);
