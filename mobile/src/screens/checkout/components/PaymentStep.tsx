import {COD_FEE_CENTS, formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Icon} from '../../../components/Icon';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';

export function PaymentStep(): ReactNode {
  return (
    <>
      <SectionHeader title="Payment method" />
      <RowGroup>
        <ListRow
          icon="cash"
          title="Cash on delivery"
          subtitle={`Adds a ${formatPrice(COD_FEE_CENTS)} fee to your order`}
          trailing={<Icon name="check-circle" color="primaryText" />}
        />
      </RowGroup>
      <RowGroup label="How it works">
        <ListRow
          icon="shield-check-outline"
          tone="neutral"
          title="Nothing to pay now"
          subtitle="We never ask for card details."
        />
        <ListRow
          icon="truck-fast-outline"
          tone="neutral"
          title="Follow your parcel"
          subtitle="Tracking appears in Orders once it ships."
        />
        <ListRow
          icon="hand-coin-outline"
          tone="neutral"
          title="Pay at the door"
          subtitle="Have the total ready in cash for the courier."
        />
      </RowGroup>
    </>
  );
}
