import {z} from 'zod';
import {idField} from '../records/fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

export const codeRequestSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email('Enter an e-mail address, such as rider@example.com')),
});

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .max(20)
    .overwrite(code => code.replace(/[\s-]/g, '')),
});

export const refreshRequestSchema = z.object({refreshToken: z.string().max(2000)});

export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export const identitySchema = z.object({id: idField, email: z.string()});
export const signInResponseSchema = tokensSchema.extend({user: identitySchema});

export type Tokens = z.output<typeof tokensSchema>;
export type Identity = z.output<typeof identitySchema>;
