import {accountDeletionSchema, passwordChangeSchema} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {FormField} from '../../../components/form/FormField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useValidatedForm} from '../../../components/form/useValidatedForm';
import {deleteAccount} from '../../../features/account/accountThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useChangePasswordMutation} from '../../../services/accountApi';
import type {AccountSheetProps} from './DetailSheets';

export function PasswordSheet(
  sheetProps: Omit<AccountSheetProps, 'user'>,
): ReactNode {
  const [changePassword] = useChangePasswordMutation();
  const form = useValidatedForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title="Change password"
      successMessage="Your password has been changed"
      fieldsByErrorCode={{incorrect_password: 'currentPassword'}}
      onSubmit={change => changePassword(change).unwrap()}>
      {submitForm => (
        <>
          <AppText variant="detail" color="textSecondary">
            This signs you out on your other devices.
          </AppText>
          <FormField
            form={form}
            name="currentPassword"
            type="currentPassword"
            label="Current password"
            nextName="newPassword"
          />
          <FormField
            form={form}
            name="newPassword"
            type="newPassword"
            onSubmit={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}

export function DeleteAccountSheet(
  sheetProps: Omit<AccountSheetProps, 'user'>,
): ReactNode {
  const dispatch = useAppDispatch();
  const form = useValidatedForm(accountDeletionSchema, {password: ''});
  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      form={form}
      title="Delete account"
      submitLabel="Delete my account"
      successMessage="Your account has been deleted"
      fieldsByErrorCode={{incorrect_password: 'password'}}
      onSubmit={request => dispatch(deleteAccount(request))}>
      {() => (
        <>
          <Banner
            icon="alert-outline"
            tone="danger"
            message="This can’t be undone."
          />
          <AppText variant="detail" color="textSecondary">
            We’ll delete your details, addresses, saved basket, price alerts and
            backup. Open orders are still delivered, and the shop keeps its
            records of past orders.
          </AppText>
          <FormField form={form} name="password" type="currentPassword" />
        </>
      )}
    </FormSheet>
  );
}
