import {useState, type ReactNode} from 'react';
import {ClearDialog, type ClearTarget} from '../../../components/ClearDialog';
import type {IconName} from '../../../components/Icon';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {selectAlerts} from '../../../features/alerts/alertsSelectors';
import {selectBasketItemCount} from '../../../features/basket/basketSelectors';
import {selectFavouriteCount} from '../../../features/favourites/favouritesSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {formatCount} from '../../../utils/formatting';

interface ClearRowProps {
  target: ClearTarget;
  icon: IconName;
  count: number;
  noun: string;
}

function ClearRow({target, icon, count, noun}: ClearRowProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isEmpty = count === 0;
  return (
    <>
      <ListRow
        icon={icon}
        tone={isEmpty ? 'neutral' : 'primary'}
        title={`Clear ${target}`}
        subtitle={isEmpty ? 'Nothing to clear' : formatCount(count, noun)}
        onPress={isEmpty ? undefined : () => setIsDialogVisible(true)}
      />
      <ClearDialog
        target={target}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}

export function ClearActions(): ReactNode {
  const alertCount = useAppSelector(selectAlerts).length;
  const favouriteCount = useAppSelector(selectFavouriteCount);
  const itemCount = useAppSelector(selectBasketItemCount);
  return (
    <RowGroup label="Saved on this phone">
      <ClearRow
        target="alerts"
        icon="bell-remove-outline"
        count={alertCount}
        noun="alert"
      />
      <ClearRow
        target="favourites"
        icon="heart-remove-outline"
        count={favouriteCount}
        noun="product"
      />
      <ClearRow
        target="basket"
        icon="basket-remove-outline"
        count={itemCount}
        noun="item"
      />
    </RowGroup>
  );
}
