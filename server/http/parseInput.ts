import type {z} from 'zod';
import {HttpError} from './HttpError';

/** Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input ?? {});
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw new HttpError(
    400,
    'invalid_input',
    `${issue?.path.join('.') || 'body'}: ${issue?.message}`,
  );
}
