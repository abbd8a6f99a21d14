import {dateSchema, idSchema} from '@voltagora/domain';
import {z} from 'zod';
import {createValidationError} from './ApiError';

const MAX_REPORTED_FIELD_COUNT = 50;
const MAX_REPORTED_TEXT_LENGTH = 300;

/** `params` of a route whose path has `:id`. */
export const idParamsSchema = z.object({id: idSchema});

/** Limits an ISO date to years that PostgreSQL and an ISO instant can hold in any time zone. */
export const supportedYearCheck = z.refine<string>(
  date => date.startsWith('2'),
  'must be in the years 2000 to 2999',
);
export const calendarDateSchema = dateSchema.check(supportedYearCheck);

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
