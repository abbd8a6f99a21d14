import type {ReactNode} from 'react';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {EmptyState} from './EmptyState';

/** The body of a screen that needs an account. Sign In returns to that screen. */
export function SignInPrompt({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="account-lock-outline"
      title={title}
      message={message}
      action={{label: 'Sign in', onPress: () => navigation.navigate('SignIn')}}
    />
  );
}
