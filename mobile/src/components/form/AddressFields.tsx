import type {Address} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useIsStacked} from '../../hooks/useColumnCount';
import {BLOCK_GAP} from '../../theme';
import {FormField} from './FormField';

/** Edits `address` in the form of the nearest FormProvider. */
export function AddressFields({onSubmit}: {onSubmit?(): void}): ReactNode {
  const form = useFormContext<{address: Address}>();
  const styles = useIsStacked() ? stackedStyles : inlineStyles;
  return (
    <>
      <View style={styles.row}>
        <FormField
          form={form}
          name="address.street"
          type="street"
          nextName="address.number"
          style={styles.wideField}
        />
        <FormField
          form={form}
          name="address.number"
          type="streetNumber"
          nextName="address.postcode"
          style={styles.narrowField}
        />
      </View>
      <View style={styles.row}>
        <FormField
          form={form}
          name="address.postcode"
          type="postcode"
          nextName="address.city"
          style={styles.narrowField}
        />
        <FormField
          form={form}
          name="address.city"
          type="city"
          nextName="address.region"
          style={styles.wideField}
        />
      </View>
      <FormField
        form={form}
        name="address.region"
        type="region"
        onSubmit={onSubmit}
      />
    </>
  );
}

const stackedStyles = StyleSheet.create({
  row: {gap: BLOCK_GAP},
  wideField: {},
  narrowField: {},
});

const inlineStyles = StyleSheet.create({
  row: {flexDirection: 'row', gap: BLOCK_GAP},
  wideField: {flex: 5},
  narrowField: {flex: 3},
});
