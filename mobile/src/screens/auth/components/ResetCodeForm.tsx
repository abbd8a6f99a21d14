import {
  resetConfirmationSchema,
  type ResetConfirmation,
} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {FormField} from '../../../components/form/FormField';
import {useFormSubmit} from '../../../components/form/useFormSubmit';
import {useValidatedForm} from '../../../components/form/useValidatedForm';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {useServices} from '../../../context/ServicesContext';
import {signIn} from '../../../features/account/accountThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../../services/authApi';
import {AuthLayout} from './AuthLayout';

interface ResetCodeFormProps {
  email: string;
  nextScreen: 'Checkout' | undefined;
  onChangeEmail(): void;
}

export function ResetCodeForm({
  email,
  nextScreen,
  onChangeEmail,
}: ResetCodeFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {toasts} = useServices();
  const [requestReset, {isLoading: isResending}] =
    useRequestPasswordResetMutation();
  const [confirmReset] = useConfirmPasswordResetMutation();
  const form = useValidatedForm(resetConfirmationSchema, {
    email,
    code: '',
    password: '',
  });

  async function changePassword(
    confirmation: ResetConfirmation,
  ): Promise<void> {
    await confirmReset(confirmation).unwrap();
    toasts.showToast({
      type: 'success',
      message: 'Your password has been changed',
    });
    // The code works once, so a failed sign-in continues on Sign In.
    await dispatch(signIn({email, password: confirmation.password})).catch(() =>
      navigation.popTo('SignIn', {nextScreen, email}),
    );
  }

  async function resendCode(): Promise<void> {
    try {
      await requestReset({email}).unwrap();
      toasts.showToast({type: 'success', message: 'A new code is on its way'});
    } catch (error) {
      toasts.showError(error, resendCode);
    }
  }

  const submitForm = useFormSubmit({
    form,
    onSubmit: changePassword,
    fieldsByErrorCode: {invalid_reset_code: 'code'},
  });
  return (
    <AuthLayout
      title="Reset password"
      nextScreen={nextScreen}
      submitLabel="Save and sign in"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <HeadlinePanel
        icon="email-fast-outline"
        title="Check your inbox"
        message="If that address has an account, we’ve sent it a code."
      />
      <FormField form={form} name="code" type="resetCode" nextName="password" />
      <FormField
        form={form}
        name="password"
        type="newPassword"
        onSubmit={submitForm}
      />
      <RowGroup label="No e-mail yet?">
        <ListRow
          icon="email-sync-outline"
          title="Send a new code"
          subtitle="Check your spam folder too"
          disabled={isResending}
          onPress={resendCode}
        />
        <ListRow
          icon="email-edit-outline"
          title="Use another address"
          subtitle={`You entered ${email}`}
          onPress={onChangeEmail}
        />
      </RowGroup>
    </AuthLayout>
  );
}
