import type {ReactNode} from 'react';
import type {PricedProduct} from '../../../catalogue/types';
import {IconButton} from '../../../components/IconButton';
import {selectHasAlert} from '../../../features/alerts/alertsSelectors';
import {toggleAlert} from '../../../features/alerts/alertsThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';

export function AlertButton({product}: {product: PricedProduct}): ReactNode {
  const dispatch = useAppDispatch();
  const hasAlert = useAppSelector(state => selectHasAlert(state, product.id));
  return (
    <IconButton
      role="checkbox"
      aria-checked={hasAlert}
      label="Price alert"
      icon={hasAlert ? 'bell-ring' : 'bell-outline'}
      color={hasAlert ? 'primaryText' : 'textPrimary'}
      onPress={() => dispatch(toggleAlert(product))}
    />
  );
}
