import {resetRequestSchema, type ResetRequest} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {FormField} from '../../../components/form/FormField';
import {useFormSubmit} from '../../../components/form/useFormSubmit';
import {useValidatedForm} from '../../../components/form/useValidatedForm';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {TextButton} from '../../../components/TextButton';
import {useRequestPasswordResetMutation} from '../../../services/authApi';
import {AuthLayout} from './AuthLayout';

interface ResetRequestFormProps {
  email: string;
  nextScreen: 'Checkout' | undefined;
  onContinue(request: ResetRequest): void;
}

export function ResetRequestForm({
  email,
  nextScreen,
  onContinue,
}: ResetRequestFormProps): ReactNode {
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useValidatedForm(resetRequestSchema, {email});
  const submitForm = useFormSubmit({
    form,
    onSubmit: async request => {
      await requestReset(request).unwrap();
      onContinue(request);
    },
  });
  return (
    <AuthLayout
      title="Reset password"
      nextScreen={nextScreen}
      submitLabel="Send code"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <HeadlinePanel
        icon="lock-reset"
        title="Locked out?"
        message="We’ll e-mail you a code to choose a new password."
      />
      <FormField form={form} name="email" type="email" onSubmit={submitForm} />
      <TextButton
        label="I already have a code"
        onPress={() => form.handleSubmit(onContinue)()}
      />
    </AuthLayout>
  );
}
