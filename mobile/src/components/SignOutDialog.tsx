import type {ReactNode} from 'react';
import {signOut} from '../features/account/accountThunks';
import {useAppDispatch} from '../hooks/useAppStore';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

export function SignOutDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onClose'>,
): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <ConfirmDialog
      {...props}
      icon="logout"
      title="Sign out?"
      message="Your orders, addresses, saved basket and price alerts leave this phone and stay in your account."
      confirmLabel="Sign out"
      onConfirm={() => dispatch(signOut())}
    />
  );
}
