import {useState} from 'react';
import type {SummaryLine} from '../../components/order/OrderLineList';
import {useServices} from '../../context/ServicesContext';
import type {CheckoutDetails} from '../../features/checkout/checkoutForm';
import {
  placeOrder,
  type OrderOutcome,
} from '../../features/checkout/checkoutThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {BasketItem} from '../../hooks/useBasketItems';
import {useProductRefresh} from '../../hooks/useProducts';
import {isTransientError} from '../../services/apiError';

type LineOverride = Pick<SummaryLine, 'productId'> & Partial<SummaryLine>;

export interface OrderPlacement {
  /** The lines as the shopper reviews them, which are the lines that `sendOrder` sends. */
  lines: SummaryLine[];
  /** `unconfirmed`: no answer arrived, so the order may exist. */
  status: 'idle' | 'price_changed' | 'unconfirmed';
  sendOrder(details: CheckoutDetails, onRetry: () => void): Promise<void>;
  dismissPriceChange(): void;
}

function listOverrides(outcome: OrderOutcome): LineOverride[] {
  switch (outcome.type) {
    case 'price_changed':
      return outcome.lines.map(line => ({
        productId: line.productId,
        unitPriceCents: line.currentPriceCents,
        previousUnitPriceCents: line.expectedPriceCents,
      }));
    case 'product_unavailable':
      return outcome.productIds.map(productId => ({
        productId,
        isUnavailable: true,
      }));
    default:
      return [];
  }
}

export function useOrderPlacement(items: BasketItem[]): OrderPlacement {
  const dispatch = useAppDispatch();
  const {toasts} = useServices();
  const [status, setStatus] = useState<OrderPlacement['status']>('idle');
  // Prices stay as they were in the basket until the server reports a change, so the total
  // never changes unannounced and does not depend on the device clock. Later overrides win.
  const [overrides, setOverrides] = useState<LineOverride[]>(() =>
    items
      .filter(item => item.status !== 'unknown')
      .map(({productId, unitPriceCents}) => ({productId, unitPriceCents})),
  );
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);
  useProductRefresh(rejectedIds);

  const lines = items.map(({productId, name, qty, unitPriceCents, ...item}) =>
    overrides
      .filter(override => override.productId === productId)
      .reduce<SummaryLine>((line, override) => ({...line, ...override}), {
        productId,
        name,
        qty,
        unitPriceCents,
        isUnavailable: item.status === 'unavailable',
      }),
  );

  async function sendOrder(
    details: CheckoutDetails,
    onRetry: () => void,
  ): Promise<void> {
    toasts.clearToast();
    try {
      const outcome = await dispatch(
        placeOrder({
          ...details,
          paymentMethod: 'cod',
          lines: lines.map(({productId, qty, unitPriceCents}) => ({
            productId,
            qty,
            unitPriceCents,
          })),
        }),
      );
      const addedOverrides = listOverrides(outcome);
      setOverrides(current => [...current, ...addedOverrides]);
      setRejectedIds(addedOverrides.map(override => override.productId));
      setStatus(outcome.type === 'price_changed' ? outcome.type : 'idle');
    } catch (error) {
      setStatus(isTransientError(error) ? 'unconfirmed' : 'idle');
      toasts.showError(error, onRetry);
    }
  }

  return {
    lines,
    status,
    sendOrder,
    dismissPriceChange: () => setStatus('idle'),
  };
}
