import type {ReactNode} from 'react';
import {clearAlerts} from '../features/alerts/alertsThunks';
import {selectIsBackupActive} from '../features/backup/backupSelectors';
import {clearBasket} from '../features/basket/basketThunks';
import {favouritesCleared} from '../features/favourites/favouritesSlice';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {Banner} from './Banner';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

const CLEAR_ACTIONS = {
  alerts: {
    icon: 'bell-remove-outline',
    title: 'Clear all price alerts?',
    message: 'We’ll stop watching these prices for you.',
    createAction: clearAlerts,
  },
  favourites: {
    icon: 'heart-remove-outline',
    title: 'Clear all favourites?',
    message: 'Every favourite will be removed from this phone.',
    createAction: favouritesCleared,
  },
  basket: {
    icon: 'basket-remove-outline',
    title: 'Clear your basket?',
    message: 'Every item will be removed from the basket on this phone.',
    createAction: clearBasket,
  },
} as const;

export type ClearTarget = keyof typeof CLEAR_ACTIONS;

interface ClearDialogProps extends Pick<
  ConfirmDialogProps,
  'isVisible' | 'onClose'
> {
  target: ClearTarget;
}

/** Confirms and runs one of the three Clear actions. */
export function ClearDialog({
  target,
  ...dialogProps
}: ClearDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const isBackupActive = useAppSelector(selectIsBackupActive);
  const {createAction, ...wording} = CLEAR_ACTIONS[target];
  return (
    <ConfirmDialog
      {...dialogProps}
      {...wording}
      isDestructive
      confirmLabel={`Clear ${target}`}
      onConfirm={() => dispatch(createAction())}>
      {target === 'favourites' && isBackupActive && (
        <Banner
          icon="cloud-check-outline"
          message="Your cloud backup keeps its copy."
        />
      )}
    </ConfirmDialog>
  );
}
