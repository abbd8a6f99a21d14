import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {OfflineNote} from '../../../components/OfflineNote';
import {Screen, ScreenScrollView} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {selectUserId} from '../../../features/account/accountSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useRouteRemoval} from '../../../hooks/useRouteRemoval';

interface AuthLayoutProps {
  title: string;
  nextScreen: 'Checkout' | undefined;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(): void;
  children: ReactNode;
}

/** The frame of the sign-in screens. Once the customer is signed in, it closes all of them. */
export function AuthLayout({
  title,
  nextScreen,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}: AuthLayoutProps): ReactNode {
  const navigation = useAppNavigation();
  const removeRoutes = useRouteRemoval();
  const isSignedIn = useAppSelector(selectUserId) !== undefined;
  const isComplete = useIsFocused() && isSignedIn;

  useEffect(() => {
    if (isComplete) {
      if (nextScreen) {
        navigation.push(nextScreen);
      }
      removeRoutes(['SignIn', 'Register', 'ResetPassword']);
    }
  }, [isComplete, navigation, nextScreen, removeRoutes]);

  return (
    <Screen
      footer={
        <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
      }>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <OfflineNote message="You’re offline. Connect to continue." />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
