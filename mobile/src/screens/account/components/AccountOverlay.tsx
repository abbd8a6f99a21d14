import type {Address} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {describeAddress} from '../../../components/order/deliveryText';
import {SignOutDialog} from '../../../components/SignOutDialog';
import {
  reviseAccount,
  updateAccount,
} from '../../../features/account/accountThunks';
import {removeAddress} from '../../../features/account/addresses';
import {useRetryableThunk} from '../../../hooks/useRetryableThunk';
import type {AppThunk} from '../../../store';
import {
  AddressSheet,
  ContactSheet,
  InvoiceSheet,
  type AccountSheetProps,
} from './DetailSheets';
import {DeleteAccountSheet, PasswordSheet} from './SecuritySheets';

export type AccountTask =
  | {
      type:
        | 'editContact'
        | 'editInvoice'
        | 'removeInvoice'
        | 'changePassword'
        | 'signOut'
        | 'deleteAccount';
    }
  | {type: 'editAddress'; address?: Address}
  | {type: 'removeAddress'; address: Address};

interface RemovalDialogProps extends Omit<AccountSheetProps, 'user'> {
  title: string;
  subject: string;
  removal: AppThunk<Promise<unknown>>;
}

function RemovalDialog({
  subject,
  removal,
  ...dialogProps
}: RemovalDialogProps): ReactNode {
  const [runRemoval] = useRetryableThunk(removal);
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="trash-can-outline"
      message={`${subject} will no longer be offered at checkout. Your orders don’t change.`}
      confirmLabel="Remove"
      onConfirm={runRemoval}
    />
  );
}

/** The sheet or dialog in which the customer completes `task`. */
export function AccountOverlay({
  task,
  user,
  ...props
}: AccountSheetProps & {task: AccountTask}): ReactNode {
  switch (task.type) {
    case 'editContact':
      return <ContactSheet {...props} user={user} />;
    case 'editAddress':
      return <AddressSheet {...props} address={task.address} />;
    case 'editInvoice':
      return <InvoiceSheet {...props} user={user} />;
    case 'changePassword':
      return <PasswordSheet {...props} />;
    case 'deleteAccount':
      return <DeleteAccountSheet {...props} />;
    case 'signOut':
      return <SignOutDialog {...props} />;
    case 'removeAddress':
      return (
        <RemovalDialog
          {...props}
          title="Remove this address?"
          subject={describeAddress(task.address)}
          removal={reviseAccount(({addresses}) => ({
            addresses: removeAddress(addresses, task.address),
          }))}
        />
      );
    case 'removeInvoice':
      return (
        <RemovalDialog
          {...props}
          title="Remove invoice details?"
          subject="This company"
          removal={updateAccount({invoiceDetails: null})}
        />
      );
  }
}
