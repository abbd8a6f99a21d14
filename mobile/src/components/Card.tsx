import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';

interface CardProps extends ViewProps {
  padding?: number;
}

export function Card({
  padding = 14,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        {
          padding,
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 1px 3px ${colors.shadow}`,
        },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: RADII.card},
  divider: {height: 1},
});
