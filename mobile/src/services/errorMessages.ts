import {MAX_ALERT_COUNT, MAX_BASKET_LINE_COUNT} from '@voltagora/domain';
import {ApiError, type ApiErrorCode} from './apiError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

export const ERROR_MESSAGES = {
  network_error: 'We couldn’t reach the shop. Check your connection.',
  invalid_response:
    'We couldn’t reach the shop. This network may need you to sign in first.',
  service_unavailable: 'The shop is unavailable for a moment.',
  rate_limited: 'Too many attempts. Please wait a few minutes.',
  unauthorized: 'Please sign in to continue.',
  invalid_credentials: 'That e-mail and password don’t match.',
  incorrect_password: 'That password isn’t right.',
  invalid_reset_code: 'That code is wrong or has expired.',
  email_taken: 'An account with this e-mail already exists.',
  not_found: 'This is no longer available.',
  invalid_transition: 'This order can no longer be cancelled.',
  document_not_ready: 'The document will be ready once your order ships.',
  alert_limit_reached: `You can have up to ${MAX_ALERT_COUNT} price alerts. Remove one to add another.`,
  basket_limit_reached: `Your basket can hold up to ${MAX_BASKET_LINE_COUNT} different products.`,
} satisfies Partial<Record<ApiErrorCode, string>>;

/** Returns the text that a shopper sees for `error`; the server's own message is technical. */
export function getErrorMessage(error: unknown): string {
  const messages: Partial<Record<ApiErrorCode, string>> = ERROR_MESSAGES;
  return (error instanceof ApiError && messages[error.code]) || DEFAULT_MESSAGE;
}
