import {z} from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({code: z.string(), message: z.string()}),
});

/** The error codes that the phone acts on. */
export const ERROR_CODES = {
  accountDeleted: 'account_deleted',
  signInExpired: 'sign_in_expired',
  recordDeleted: 'record_deleted',
  notFound: 'not_found',
} as const;
