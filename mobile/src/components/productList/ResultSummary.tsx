import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {MIN_TOUCH_SIZE, PAGE_MARGIN, RADII} from '../../theme';
import {formatCount} from '../../utils/formatting';
import {AppText, LiveText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {listActiveFilters, type FilterControlProps} from './filterEditing';

/** The result count, and a removable chip for each active filter. */
export function ResultSummary({
  totalCount,
  filters,
  onChange,
}: FilterControlProps & {totalCount: number | undefined}): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <LiveText variant="name">
        {totalCount === undefined ? '' : formatCount(totalCount, 'product')}
      </LiveText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {listActiveFilters(filters).map(({id, label, remainingFilters}) => (
          <Touchable
            key={id}
            aria-label={`Remove filter ${label}`}
            onPress={() => onChange(remainingFilters)}
            style={styles.touchTarget}>
            <View
              style={[styles.chip, {backgroundColor: colors.primaryContainer}]}>
              <AppText variant="captionStrong" color="primaryText">
                {label}
              </AppText>
              <Icon name="close" size={15} color="primaryText" />
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: PAGE_MARGIN,
  },
  chips: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 8,
    paddingRight: PAGE_MARGIN,
  },
  touchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.chip,
  },
});
