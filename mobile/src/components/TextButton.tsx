import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, type ColorToken} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

export function TextButton({
  label,
  icon,
  color = 'primaryText',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="name" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: {flexShrink: 1},
});
