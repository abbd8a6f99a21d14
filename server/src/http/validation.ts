import {idSchema} from '@voltagora/domain';
import {z} from 'zod';
import {createValidationError} from './ApiError';

const MAX_REPORTED_FIELD_COUNT = 50;
const MAX_REPORTED_TEXT_LENGTH = 300;

/** `params` of a route whose path has `:id`. */
export const idParamsSchema = z.object({id: idSchema});

/** Parses `value` or throws 400 `validation_failed`. `rootField` names `value` as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  rootField: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(
      result.error.issues.slice(0, MAX_REPORTED_FIELD_COUNT).map(issue => ({
        field:
          issue.path.join('.').slice(0, MAX_REPORTED_TEXT_LENGTH) || rootField,
        message: issue.message.slice(0, MAX_REPORTED_TEXT_LENGTH),
      })),
    );
  }
  return result.data;
}
