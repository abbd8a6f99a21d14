import {canTransitionOrder, type Order} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {TextButton} from '../../../components/TextButton';
import {addOrderToBasket} from '../../../features/basket/basketThunks';
import {cancelOrder} from '../../../features/orders/ordersThunks';
import {useRetryableThunk} from '../../../hooks/useRetryableThunk';

export function OrderActions({order}: {order: Order}): ReactNode {
  const [addProducts, isAdding] = useRetryableThunk(addOrderToBasket(order));
  const [requestCancellation, isCancelling] = useRetryableThunk(
    cancelOrder(order.id),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Buy again"
        icon="basket-plus-outline"
        variant="secondary"
        isBusy={isAdding}
        onPress={addProducts}
      />
      {canTransitionOrder('customer', order.status, 'cancelled') && (
        <TextButton
          label={isCancelling ? 'Cancelling…' : 'Cancel order'}
          color="dangerText"
          disabled={isCancelling}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="package-variant-remove"
        title="Cancel this order?"
        message={`We won’t send ${order.number}, and there will be nothing to pay. This can’t be undone.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep order"
        onConfirm={requestCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
