import {idempotencyKeySchema} from '@voltagora/domain';
import {z} from 'zod';

/** `headers` of a route that requires `Idempotency-Key`. */
export const idempotencyHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema,
});
