import {calculateOrderTotals, formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {OfflineNote} from '../../../components/OfflineNote';
import {UnavailableLinesBanner} from '../../../components/order/UnavailableLinesBanner';
import {TermsLink} from '../../../components/TermsLink';
import {selectIsOffline} from '../../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {OrderPlacement} from '../useOrderPlacement';
import {DelayedButton} from './DelayedButton';

interface PlaceOrderFooterProps {
  placement: OrderPlacement;
  isBusy: boolean;
  onSubmit(): void;
}

export function PlaceOrderFooter({
  placement: {lines, status},
  isBusy,
  onSubmit,
}: PlaceOrderFooterProps): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const unavailableLines = lines.filter(line => line.isUnavailable);
  return (
    <>
      <OfflineNote message="You’re offline. Connect to place your order." />
      {status === 'unconfirmed' && (
        <Banner
          icon="help-circle-outline"
          tone="warning"
          message="We couldn’t confirm your order. It’s safe to try again: it won’t be placed twice."
        />
      )}
      <UnavailableLinesBanner lines={unavailableLines} />
      <TermsLink prefix="By ordering you accept the" />
      <DelayedButton
        label={`Place order · pay ${formatPrice(calculateOrderTotals(lines).totalCents)}`}
        disabled={isOffline || unavailableLines.length > 0}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </>
  );
}
