import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactNode} from 'react';
import {useTheme} from '../context/ThemeContext';
import type {ColorToken} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative glyph; the control around it carries the accessible name. */
export const Icon = memo(function IconView({
  name,
  size = 22,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
