import type {User} from '@voltagora/domain';
import {useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useStore} from 'react-redux';
import {useValidatedForm} from '../../components/form/useValidatedForm';
import {
  checkoutFormSchema,
  createCheckoutDraft,
  type CheckoutDetails,
  type CheckoutDraft,
} from '../../features/checkout/checkoutForm';
import {
  draftChanged,
  selectCheckoutDraft,
} from '../../features/checkout/checkoutSlice';
import type {RootState} from '../../store';

/** Creates the form from the account's draft or saved details, and stores each change as the draft. */
export function useCheckoutForm(
  user: User,
): UseFormReturn<CheckoutDraft, unknown, CheckoutDetails> {
  // Read without a subscription, so a keystroke redraws only its field.
  const store = useStore<RootState>();
  const form = useValidatedForm(
    checkoutFormSchema,
    selectCheckoutDraft(store.getState(), user.id) ?? createCheckoutDraft(user),
  );
  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values, name}) => {
          // An event without `name` is not an edit. An untouched form stores no draft, so it follows the account.
          if (name) {
            store.dispatch(draftChanged({userId: user.id, values}));
          }
        },
      }),
    [store, subscribe, user.id],
  );
  return form;
}
