import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII, type ColorToken} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {fill: 'primary', border: 'primary', text: 'onPrimary'},
  secondary: {fill: 'surface', border: 'border', text: 'primaryText'},
  danger: {fill: 'discount', border: 'discount', text: 'onPrimary'},
  /** For use on a GradientPanel. */
  inverse: {fill: 'onPrimary', border: 'onPrimary', text: 'primary'},
} as const satisfies Record<string, Record<string, ColorToken>>;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps
  extends ButtonAction, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {fill, border, text} = VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[fill], borderColor: colors[border]},
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText
        variant="button"
        color={text}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  label: {flexShrink: 1},
});
