import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {registerRequestSchema} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {DiscardDialog} from '../../components/form/DiscardDialog';
import {FormField} from '../../components/form/FormField';
import {
  SERVER_ERROR_TYPE,
  useFormSubmit,
} from '../../components/form/useFormSubmit';
import {useValidatedForm} from '../../components/form/useValidatedForm';
import {HeadlinePanel} from '../../components/HeadlinePanel';
import {TermsLink} from '../../components/TermsLink';
import {TextButton} from '../../components/TextButton';
import {selectUserId} from '../../features/account/accountSlice';
import {registerAccount} from '../../features/account/accountThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import type {ScreenProps} from '../../navigation/routes';
import {AuthLayout} from './components/AuthLayout';

export function RegisterScreen({
  navigation,
  route,
}: ScreenProps<'Register'>): ReactNode {
  const {nextScreen, email = ''} = route.params ?? {};
  const dispatch = useAppDispatch();
  const isGuest = useAppSelector(selectUserId) === undefined;
  const form = useValidatedForm(registerRequestSchema, {
    name: '',
    phone: '',
    email,
    password: '',
  });
  const {errors, isDirty, isSubmitting} = form.formState;
  const submitForm = useFormSubmit({
    form,
    onSubmit: request => dispatch(registerAccount(request)),
    fieldsByErrorCode: {email_taken: 'email'},
  });
  const isEmailTaken = errors.email?.type === SERVER_ERROR_TYPE;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty && isGuest && !isEmailTaken, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <AuthLayout
      title="Create account"
      nextScreen={nextScreen}
      submitLabel="Create account"
      isSubmitting={isSubmitting}
      onSubmit={submitForm}>
      <HeadlinePanel
        icon="account-plus-outline"
        title="Join Voltagora"
        message="Order in a few taps and pay when it arrives."
      />
      <FormField form={form} name="name" type="name" nextName="phone" />
      <FormField form={form} name="phone" type="phone" nextName="email" />
      <FormField form={form} name="email" type="email" nextName="password" />
      {isEmailTaken && (
        <TextButton
          label="Sign in with this e-mail"
          onPress={() =>
            navigation.popTo('SignIn', {
              nextScreen,
              email: form.getValues('email'),
            })
          }
          style={styles.signInLink}
        />
      )}
      <FormField
        form={form}
        name="password"
        type="newPassword"
        label="Password"
        onSubmit={submitForm}
      />
      <TermsLink prefix="By joining you accept the" />
      <DiscardDialog
        isVisible={blockedAction !== null}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  signInLink: {alignSelf: 'flex-start', marginVertical: -10},
});
