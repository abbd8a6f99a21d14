import {z} from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_reset_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  incorrect_password: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  price_changed: 409,
  product_unavailable: 409,
  invalid_transition: 409,
  document_not_ready: 409,
  alert_limit_reached: 409,
  basket_limit_reached: 409,
  resync_required: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Body of every error response. `code` is any string, since a newer server can add codes. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.unknown().optional(),
  }),
});
