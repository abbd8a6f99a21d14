import {useState, type ReactNode} from 'react';
import type {ScreenProps} from '../../navigation/routes';
import {ResetCodeForm} from './components/ResetCodeForm';
import {ResetRequestForm} from './components/ResetRequestForm';

export function ResetPasswordScreen({
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const nextScreen = route.params?.nextScreen;
  const [{email, hasCode}, setProgress] = useState({
    email: route.params?.email ?? '',
    hasCode: false,
  });
  return hasCode ? (
    <ResetCodeForm
      email={email}
      nextScreen={nextScreen}
      onChangeEmail={() => setProgress({email, hasCode: false})}
    />
  ) : (
    <ResetRequestForm
      email={email}
      nextScreen={nextScreen}
      onContinue={request => setProgress({...request, hasCode: true})}
    />
  );
}
