import {usePreventRemove} from '@react-navigation/native';
import type {User} from '@voltagora/domain';
import {useEffect, useRef, type ReactNode} from 'react';
import {FormProvider, type FieldErrors} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {Screen, ScreenScrollView} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import type {CheckoutDraft} from '../../../features/checkout/checkoutForm';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import type {BasketItem} from '../../../hooks/useBasketItems';
import {
  CHECKOUT_STEPS,
  FIELD_NAMES_BY_STEP,
  findInvalidField,
  getAdjacentStep,
  type CheckoutFieldName,
  type CheckoutStep,
} from '../checkoutSteps';
import {useCheckoutForm} from '../useCheckoutForm';
import {useOrderPlacement} from '../useOrderPlacement';
import {AddressStep} from './AddressStep';
import {DocumentStep} from './DocumentStep';
import {PaymentStep} from './PaymentStep';
import {PlaceOrderFooter} from './PlaceOrderFooter';
import {PriceChangeSheet} from './PriceChangeSheet';
import {ReviewStep} from './ReviewStep';
import {StepIndicator} from './StepIndicator';

interface CheckoutFormProps {
  user: User;
  items: BasketItem[];
  step: CheckoutStep;
  onStepChange(step: CheckoutStep): void;
}

export function CheckoutForm({
  user,
  items,
  step,
  onStepChange,
}: CheckoutFormProps): ReactNode {
  const navigation = useAppNavigation();
  const form = useCheckoutForm(user);
  const {
    setFocus,
    formState: {isSubmitting},
  } = form;
  const placement = useOrderPlacement(items);
  const previousStep = getAdjacentStep(step, -1);
  const nextStep = getAdjacentStep(step, 1);

  // A field can take the focus only once its step has rendered.
  const invalidFieldRef = useRef<CheckoutFieldName>(undefined);
  useEffect(() => {
    if (invalidFieldRef.current) {
      setFocus(invalidFieldRef.current);
      invalidFieldRef.current = undefined;
    }
  }, [setFocus, step]);

  // Validates the step that is left, but an error does not block the move.
  function openStep(targetStep: CheckoutStep): void {
    if (!isSubmitting) {
      void form.trigger(FIELD_NAMES_BY_STEP[step]);
      onStepChange(targetStep);
    }
  }

  function openInvalidField(errors: FieldErrors<CheckoutDraft>): void {
    const invalidStep = CHECKOUT_STEPS.find(candidate =>
      findInvalidField(candidate, errors),
    );
    if (invalidStep) {
      invalidFieldRef.current = findInvalidField(invalidStep, errors);
      onStepChange(invalidStep);
    }
  }

  function submitOrder(): void {
    void form.handleSubmit(
      details => placement.sendOrder(details, submitOrder),
      openInvalidField,
    )();
  }

  // The header's button, Android's back button and the iOS swipe all go back one step.
  usePreventRemove(previousStep !== undefined, ({data: {action}}) =>
    previousStep && ['GO_BACK', 'POP'].includes(action.type)
      ? openStep(previousStep)
      : navigation.dispatch(action),
  );

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          nextStep ? (
            <Button label="Continue" onPress={() => openStep(nextStep)} />
          ) : (
            <PlaceOrderFooter
              placement={placement}
              isBusy={isSubmitting}
              onSubmit={submitOrder}
            />
          )
        }>
        <ScreenHeader title="Checkout" />
        <StepIndicator currentStep={step} onSelect={openStep} />
        <ScreenScrollView key={step}>
          {step === 'Address' && (
            <AddressStep savedAddresses={user.addresses} />
          )}
          {step === 'Document' && <DocumentStep />}
          {step === 'Payment' && <PaymentStep />}
          {step === 'Review' && (
            <ReviewStep lines={placement.lines} onEdit={openStep} />
          )}
        </ScreenScrollView>
        <PriceChangeSheet placement={placement} onConfirm={submitOrder} />
      </Screen>
    </FormProvider>
  );
}
