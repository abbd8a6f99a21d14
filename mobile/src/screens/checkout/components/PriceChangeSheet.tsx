import {calculateOrderTotals, formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Divider} from '../../../components/Card';
import {OrderLineList} from '../../../components/order/OrderLineList';
import {TotalsRows} from '../../../components/order/TotalsRows';
import {ScreenScrollView} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import type {OrderPlacement} from '../useOrderPlacement';

interface PriceChangeSheetProps {
  placement: OrderPlacement;
  onConfirm(): void;
}

export function PriceChangeSheet({
  placement: {lines, status, dismissPriceChange},
  onConfirm,
}: PriceChangeSheetProps): ReactNode {
  const totals = calculateOrderTotals(lines);
  return (
    <Sheet
      isVisible={status === 'price_changed'}
      title="Prices have changed"
      onClose={dismissPriceChange}
      footer={
        <>
          <Button
            label={`Confirm order · pay ${formatPrice(totals.totalCents)}`}
            onPress={() => {
              dismissPriceChange();
              onConfirm();
            }}
          />
          <Button
            label="Not now"
            variant="secondary"
            onPress={dismissPriceChange}
          />
        </>
      }>
      <ScreenScrollView>
        <AppText variant="detail" color="textSecondary">
          Your order hasn’t been placed yet. Please check the new prices first.
        </AppText>
        <OrderLineList
          lines={lines.filter(
            line => line.previousUnitPriceCents !== undefined,
          )}
        />
        <Divider />
        <TotalsRows totals={totals} totalLabel="New total" />
      </ScreenScrollView>
    </Sheet>
  );
}
