import {storeTypeSchema, type Store, type StoreType} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, LiveText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Chip, ChipRow} from '../../../components/Chip';
import {useIsStacked} from '../../../hooks/useColumnCount';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../../../theme';
import {formatCount} from '../../../utils/formatting';
import {STORE_APPEARANCES} from '../storeAppearances';
import type {Origin} from '../storeDistances';

interface TypeChipsProps {
  stores: readonly Store[];
  selectedType: StoreType | null;
  onChange(type: StoreType | null): void;
}

/** Renders nothing when all of `stores` have one type. */
export function TypeChips({
  stores,
  selectedType,
  onChange,
}: TypeChipsProps): ReactNode {
  const typeCounts = storeTypeSchema.options.map(type => ({
    type,
    count: stores.filter(store => store.type === type).length,
  }));
  return (
    typeCounts.every(({count}) => count > 0) && (
      <View role="radiogroup" aria-label="Type of location">
        <ChipRow>
          <Chip
            role="radio"
            label="All"
            isSelected={selectedType === null}
            onPress={() => onChange(null)}
          />
          {typeCounts.map(({type, count}) => (
            <Chip
              key={type}
              role="radio"
              icon={STORE_APPEARANCES[type].icon}
              label={`${STORE_APPEARANCES[type].label}s`}
              count={count}
              isSelected={selectedType === type}
              onPress={() => onChange(type)}
            />
          ))}
        </ChipRow>
      </View>
    )
  );
}

interface NearestRowProps {
  count: number;
  origin: Origin | null;
  isLocating: boolean;
  onPress(): void;
}

export function NearestRow({
  count,
  origin,
  isLocating,
  onPress,
}: NearestRowProps): ReactNode {
  const isStacked = useIsStacked();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <LiveText variant="name">{formatCount(count, 'location')}</LiveText>
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color="textSecondary"
          numberOfLines={1}>
          {origin
            ? `Closest to ${origin.city?.name ?? 'you'} first`
            : 'By city, A to Z'}
        </AppText>
      </View>
      <Button
        label="Nearest"
        icon={isStacked ? undefined : 'crosshairs-gps'}
        isBusy={isLocating}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 10,
    paddingBottom: 4,
  },
  summary: {flex: 1},
  button: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12},
});
