import {loginRequestSchema} from '@voltagora/domain';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {FormField} from '../../components/form/FormField';
import {useFormSubmit} from '../../components/form/useFormSubmit';
import {useValidatedForm} from '../../components/form/useValidatedForm';
import {HeadlinePanel} from '../../components/HeadlinePanel';
import {ListRow, RowGroup} from '../../components/ListRow';
import {TextButton} from '../../components/TextButton';
import {selectExpiredAccount} from '../../features/account/accountSlice';
import {signIn} from '../../features/account/accountThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import type {ScreenProps} from '../../navigation/routes';
import {AuthLayout} from './components/AuthLayout';
import {ExpiredAccountGroup} from './components/ExpiredAccountGroup';

function getIntroduction(
  isCheckingOut: boolean,
  hasExpired: boolean,
): {title: string; message: string} {
  if (isCheckingOut) {
    return {
      title: 'Almost there',
      message: 'Sign in to check out. Your basket comes with you.',
    };
  }
  return hasExpired
    ? {
        title: 'Welcome back',
        message: 'Your session has ended. Sign in again to carry on.',
      }
    : {
        title: 'Welcome',
        message: 'Track your orders and keep your basket on every device.',
      };
}

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactNode {
  const {nextScreen, email} = route.params ?? {};
  const dispatch = useAppDispatch();
  const expiredAccount = useAppSelector(selectExpiredAccount);
  const form = useValidatedForm(loginRequestSchema, {
    email: expiredAccount?.email ?? '',
    password: '',
  });
  const submitForm = useFormSubmit({
    form,
    onSubmit: request => dispatch(signIn(request)),
    fieldsByErrorCode: {invalid_credentials: 'password'},
  });

  const {setValue} = form;
  useEffect(() => {
    if (email) {
      setValue('email', email, {shouldValidate: true});
    }
  }, [email, setValue]);

  function openScreen(name: 'Register' | 'ResetPassword'): void {
    navigation.navigate(name, {nextScreen, email: form.getValues('email')});
  }

  return (
    <AuthLayout
      title="Sign in"
      nextScreen={nextScreen}
      submitLabel="Sign in"
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}>
      <HeadlinePanel
        icon="lightning-bolt"
        {...getIntroduction(nextScreen === 'Checkout', expiredAccount !== null)}
      />
      <FormField form={form} name="email" type="email" nextName="password" />
      <FormField
        form={form}
        name="password"
        type="currentPassword"
        onSubmit={submitForm}
      />
      <TextButton
        label="Forgot your password?"
        onPress={() => openScreen('ResetPassword')}
        style={styles.resetLink}
      />
      <RowGroup label="New to Voltagora?">
        <ListRow
          icon="account-plus-outline"
          title="Create an account"
          subtitle="It takes less than a minute"
          onPress={() => openScreen('Register')}
        />
      </RowGroup>
      {expiredAccount && <ExpiredAccountGroup email={expiredAccount.email} />}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: {alignSelf: 'flex-end', marginTop: -8},
});
