import type {ReactNode} from 'react';
import {signOut} from '../features/account/accountThunks';
import {selectUnsentAreaNames} from '../features/account/unsentChanges';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {Banner} from './Banner';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

export function SignOutDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onClose'>,
): ReactNode {
  const dispatch = useAppDispatch();
  const areaNames = useAppSelector(selectUnsentAreaNames);
  const areaList = areaNames.join(', ').replace(/, (?=[^,]+$)/, ' and ');
  return (
    <ConfirmDialog
      {...props}
      icon="logout"
      title="Sign out?"
      message="Your orders, addresses, saved basket, price alerts and backed-up favourites leave this phone and stay in your account."
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut())}>
      {areaNames.length > 0 && (
        <Banner
          icon="cloud-off-outline"
          tone="warning"
          message={`Your latest ${areaList} changes haven’t reached your account yet, and will be lost.`}
        />
      )}
    </ConfirmDialog>
  );
}
