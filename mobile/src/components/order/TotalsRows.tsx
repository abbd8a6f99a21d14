import {formatPrice, type OrderTotals} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, LiveText} from '../AppText';
import {Divider} from '../Card';

interface AmountRowProps {
  label: string;
  amountCents: number;
}

// One stop for a screen reader, which reads the label with its amount.
function AmountGroup({
  label,
  amountCents,
  children,
}: AmountRowProps & {children: ReactNode}): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatPrice(amountCents)}`}
      style={styles.row}>
      {children}
    </View>
  );
}

function AmountRow({label, amountCents}: AmountRowProps): ReactNode {
  return (
    <AmountGroup label={label} amountCents={amountCents}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText
        variant="bodyStrong"
        style={styles.amount}
        color={amountCents === 0 ? 'successText' : 'textPrimary'}>
        {amountCents === 0 ? 'Free' : formatPrice(amountCents)}
      </AppText>
    </AmountGroup>
  );
}

function TotalRow({label, amountCents}: AmountRowProps): ReactNode {
  return (
    <AmountGroup label={label} amountCents={amountCents}>
      <View style={styles.totalLabel}>
        <AppText variant="section">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          VAT included
        </AppText>
      </View>
      <LiveText variant="display" color="primaryText" style={styles.amount}>
        {formatPrice(amountCents)}
      </LiveText>
    </AmountGroup>
  );
}

export function TotalsRows({
  totals,
  totalLabel,
}: {
  totals: OrderTotals;
  totalLabel: string;
}): ReactNode {
  return (
    <>
      <AmountRow label="Subtotal" amountCents={totals.subtotalCents} />
      <AmountRow label="Delivery" amountCents={totals.deliveryFeeCents} />
      <AmountRow
        label="Cash on delivery fee"
        amountCents={totals.codFeeCents}
      />
      <Divider />
      <TotalRow label={totalLabel} amountCents={totals.totalCents} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  totalLabel: {flexShrink: 1},
  amount: {marginLeft: 'auto'},
});
