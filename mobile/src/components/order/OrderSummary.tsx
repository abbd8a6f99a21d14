import type {OrderTotals} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Divider} from '../Card';
import {OrderLineList, type SummaryLine} from './OrderLineList';
import {TotalsRows} from './TotalsRows';

interface OrderSummaryProps {
  lines?: readonly SummaryLine[];
  totals: OrderTotals;
}

export function OrderSummary({lines, totals}: OrderSummaryProps): ReactNode {
  return (
    <Card style={styles.card}>
      {lines && (
        <>
          <OrderLineList lines={lines} />
          <Divider />
        </>
      )}
      <TotalsRows totals={totals} totalLabel="Total" />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 10}});
