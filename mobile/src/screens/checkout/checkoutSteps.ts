import {get, type FieldErrors, type FieldPath} from 'react-hook-form';
import type {CheckoutDraft} from '../../features/checkout/checkoutForm';

export const CHECKOUT_STEPS = [
  'Address',
  'Document',
  'Payment',
  'Review',
] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];
export type CheckoutFieldName = FieldPath<CheckoutDraft>;

/** In display order. */
export const FIELD_NAMES_BY_STEP: Record<CheckoutStep, CheckoutFieldName[]> = {
  Address: [
    'address.street',
    'address.number',
    'address.postcode',
    'address.city',
    'address.region',
    'recipient.name',
    'recipient.phone',
  ],
  Document: [
    'invoice.companyName',
    'invoice.taxId',
    'invoice.taxOffice',
    'invoice.activity',
  ],
  Payment: [],
  Review: [],
};

export function findInvalidField(
  step: CheckoutStep,
  errors: FieldErrors<CheckoutDraft>,
): CheckoutFieldName | undefined {
  return FIELD_NAMES_BY_STEP[step].find(name => get(errors, name));
}

export function getAdjacentStep(
  step: CheckoutStep,
  offset: 1 | -1,
): CheckoutStep | undefined {
  return CHECKOUT_STEPS[CHECKOUT_STEPS.indexOf(step) + offset];
}
