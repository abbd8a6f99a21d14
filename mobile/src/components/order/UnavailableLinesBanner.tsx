import type {ReactNode} from 'react';
import {removeFromBasket} from '../../features/basket/basketThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {formatCount} from '../../utils/formatting';
import {Banner} from '../Banner';

/** Says that `lines` block the order, and offers to remove them. Renders nothing without any. */
export function UnavailableLinesBanner({
  lines,
}: {
  lines: readonly {productId: string}[];
}): ReactNode {
  const dispatch = useAppDispatch();
  return (
    lines.length > 0 && (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message={`${formatCount(lines.length, 'product')} can’t be ordered right now. Remove ${lines.length === 1 ? 'it' : 'them'} to continue.`}
        action={{
          label: 'Remove',
          onPress: () =>
            dispatch(removeFromBasket(lines.map(line => line.productId))),
        }}
      />
    )
  );
}
