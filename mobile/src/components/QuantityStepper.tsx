import {MAX_LINE_QTY, MIN_LINE_QTY} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII} from '../theme';
import {LiveText} from './AppText';
import {IconButton} from './IconButton';

interface QuantityStepperProps {
  qty: number;
  productName: string;
  onChange(qty: number): void;
}

export function QuantityStepper({
  qty,
  productName,
  onChange,
}: QuantityStepperProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      role="group"
      aria-label={`Quantity of ${productName}`}
      style={[styles.stepper, {borderColor: colors.border}]}>
      <IconButton
        variant="plain"
        color="textPrimary"
        icon="minus"
        label="Decrease quantity"
        disabled={qty <= MIN_LINE_QTY}
        onPress={() => onChange(qty - 1)}
      />
      <LiveText variant="price" align="center" style={styles.qty}>
        {String(qty)}
      </LiveText>
      <IconButton
        variant="plain"
        color="textPrimary"
        icon="plus"
        label="Increase quantity"
        disabled={qty >= MAX_LINE_QTY}
        onPress={() => onChange(qty + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  qty: {minWidth: 22},
});
