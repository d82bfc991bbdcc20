import { z } from 'zod';
import { ApiError } from './errors';

/** Throws `invalid_request` with the message of the first issue. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  request: unknown,
): z.output<Schema> {
  const result = schema.safeParse(request, { error: describeIssue });
  if (!result.success) {
    throw new ApiError('invalid_request', result.error.issues[0].message);
  }
  return result.data;
}

/** zod calls this only where the schema has no message for the user. Its default names no field. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const fieldName = issue.path?.join('.') || 'request';
  return `${fieldName}: ${z.config().localeError?.(issue)}`;
}
