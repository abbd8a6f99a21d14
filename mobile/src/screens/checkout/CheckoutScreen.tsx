import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignInPrompt} from '../../components/SignInPrompt';
import {ListSkeleton} from '../../components/Skeleton';
import {selectUser} from '../../features/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useBasketItems} from '../../hooks/useBasketItems';
import type {ScreenProps} from '../../navigation/routes';
import type {CheckoutStep} from './checkoutSteps';
import {CheckoutForm} from './components/CheckoutForm';

export function CheckoutScreen({
  navigation,
}: ScreenProps<'Checkout'>): ReactNode {
  const user = useAppSelector(selectUser);
  const isFocused = useIsFocused();
  const {items, hasFailed, retryRead} = useBasketItems();
  // Held here, so the step survives a forced Sign In, which unmounts the form.
  const [progress, setProgress] = useState<{
    userId: string;
    step: CheckoutStep;
  }>();

  if (user && items?.length) {
    return (
      <CheckoutForm
        key={user.id}
        user={user}
        items={items}
        step={progress?.userId === user.id ? progress.step : 'Address'}
        onStepChange={step => setProgress({userId: user.id, step})}
      />
    );
  }

  function renderPlaceholder(): ReactNode {
    if (!user) {
      return (
        <SignInPrompt
          title="Sign in to check out"
          message="Your basket and everything you typed are kept for you."
        />
      );
    }
    if (hasFailed) {
      return <ErrorState onRetry={retryRead} />;
    }
    // An order empties the basket while its confirmation slides over this screen.
    return items && isFocused ? (
      <EmptyState
        icon="basket-outline"
        title="Your basket is empty"
        message="There’s nothing left to order."
        action={{
          label: 'Browse',
          onPress: () => navigation.popTo('Tabs', {screen: 'CatalogueTab'}),
        }}
      />
    ) : (
      <ListSkeleton />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Checkout" />
      {renderPlaceholder()}
    </Screen>
  );
}
