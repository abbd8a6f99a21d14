import {calculateOrderTotals, formatPrice} from '@voltagora/domain';
import {useEffect, useState, type ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {OfflineNote} from '../../../components/OfflineNote';
import {UnavailableLinesBanner} from '../../../components/order/UnavailableLinesBanner';
import {TermsLink} from '../../../components/TermsLink';
import {selectIsOffline} from '../../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import type {OrderPlacement} from '../useOrderPlacement';

// The button appears where Continue was, so a double tap on Continue must not reach it.
const ACTIVATION_DELAY_MS = 400;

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
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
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
      <Button
        label={`Place order · pay ${formatPrice(calculateOrderTotals(lines).totalCents)}`}
        disabled={!isActive || isOffline || unavailableLines.length > 0}
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </>
  );
}
