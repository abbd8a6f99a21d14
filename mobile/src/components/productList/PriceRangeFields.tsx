import {convertCentsToEuros} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FacetSummary} from '../../catalogue/types';
import {TextField} from '../TextField';
import {
  formatShortPrice,
  parsePriceInput,
  type FilterControlProps,
} from './filterEditing';

interface PriceFieldProps {
  label: string;
  placeholder: string;
  cents: number | null;
  errorMessage?: string;
  onChange(cents: number | null): void;
}

function PriceField({
  cents,
  errorMessage,
  onChange,
  ...fieldProps
}: PriceFieldProps): ReactNode {
  // The typed text is shown for as long as `cents` is the value that it produced.
  const [draft, setDraft] = useState<{text: string; cents: number | null}>();
  const formattedText =
    cents === null ? '' : String(convertCentsToEuros(cents));
  const text = draft?.cents === cents ? draft.text : formattedText;
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      inputMode="decimal"
      value={text}
      errorMessage={
        parsePriceInput(text) === undefined
          ? 'Enter an amount like 249.90'
          : errorMessage
      }
      onChangeText={nextText => {
        const nextCents = parsePriceInput(nextText) ?? null;
        setDraft({text: nextText, cents: nextCents});
        onChange(nextCents);
      }}
      style={styles.field}
    />
  );
}

export function PriceRangeFields({
  filters,
  priceRange,
  onChange,
}: FilterControlProps & Pick<FacetSummary, 'priceRange'>): ReactNode {
  const {minPriceCents, maxPriceCents} = filters;
  const isReversed =
    maxPriceCents !== null && maxPriceCents < (minPriceCents ?? 0);
  return (
    <View style={styles.row}>
      <PriceField
        label="Lowest price"
        placeholder={
          priceRange ? `From ${formatShortPrice(priceRange.minCents)}` : 'From'
        }
        cents={minPriceCents}
        onChange={cents => onChange({...filters, minPriceCents: cents})}
      />
      <PriceField
        label="Highest price"
        placeholder={
          priceRange ? `To ${formatShortPrice(priceRange.maxCents)}` : 'To'
        }
        cents={maxPriceCents}
        errorMessage={isReversed ? 'This is below the lowest price' : undefined}
        onChange={cents => onChange({...filters, maxPriceCents: cents})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  field: {flex: 1},
});
