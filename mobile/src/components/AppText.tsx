import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {TEXT_VARIANTS, type ColorToken, type TextVariant} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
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
