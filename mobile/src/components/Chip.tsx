import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MIN_TOUCH_SIZE, PAGE_MARGIN, RADII} from '../theme';
import {formatInteger} from '../utils/formatting';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  count?: number;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  count,
  ...touchableProps
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}>
      <View
        style={[
          styles.chip,
          {
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.border,
          },
        ]}>
        {icon && <Icon name={icon} size={16} color={textColor} />}
        <AppText
          variant="captionStrong"
          color={textColor}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText
            variant="caption"
            color={isSelected ? 'onPrimaryMuted' : 'textSecondary'}>
            {formatInteger(count)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** A full-width row of chips that scrolls sideways. */
export function ChipRow({children}: {children: ReactNode}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADII.chip,
  },
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {gap: 8, paddingHorizontal: PAGE_MARGIN},
});
