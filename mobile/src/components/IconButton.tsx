import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MIN_TOUCH_SIZE, type ColorToken} from '../theme';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  /** `outlined` for a header, `plain` inside a card or a field. */
  variant?: 'outlined' | 'plain';
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = variant === 'plain' ? 'textSecondary' : 'textPrimary',
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[
        styles.button,
        variant === 'outlined' && [
          styles.outlined,
          {backgroundColor: colors.surface, borderColor: colors.border},
        ],
        style,
      ]}>
      <Icon name={icon} color={color} />
      {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {borderWidth: 1, borderRadius: 14},
  badge: {top: -5, right: -5},
});
