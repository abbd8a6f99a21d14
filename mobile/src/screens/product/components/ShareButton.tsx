import {formatPrice} from '@voltagora/domain';
import type {ReactNode} from 'react';
import type {PricedProduct} from '../../../catalogue/types';
import {IconButton} from '../../../components/IconButton';
import {useServices} from '../../../context/ServicesContext';
import {formatProductLink} from '../../../utils/deepLinks';

export function ShareButton({product}: {product: PricedProduct}): ReactNode {
  const {platform, toasts} = useServices();

  function shareProduct(): void {
    platform.links
      .shareLink({
        message: `${product.name}, ${formatPrice(product.effectivePrice.priceCents)} at Voltagora`,
        url: formatProductLink(product.id),
      })
      .catch(error => toasts.showError(error, shareProduct));
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label="Share"
      onPress={shareProduct}
    />
  );
}
