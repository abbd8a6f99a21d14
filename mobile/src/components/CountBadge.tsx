import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Offsets from the parent's corner. */
  style: StyleProp<ViewStyle>;
}

/** A number over an icon. The parent's accessible name must include `count`. */
export function CountBadge({count, style}: CountBadgeProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.badge, {backgroundColor: colors.discount}, style]}>
      <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
