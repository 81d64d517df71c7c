import {z} from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TOKEN_SECRET: z.string().min(32, 'expected at least 32 characters'),
  SMTP_URL: z.url({protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL'}),
  MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
  MEDIA_DIR: z.string(),
  TRUST_PROXY: z.string().optional(),
});

export type Environment = Record<string, string | undefined>;
export type ServerSettings = z.output<typeof environmentSchema>;

/**
 * Parses `environment` with `schema`, treating blank values as unset. The error names every invalid
 * setting.
 */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) =>
    values[String(path[0])] === undefined
      ? `${path.join('.')} is required`
      : `${path.join('.')}: ${message}`,
  );
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}

export function readServerSettings(environment: Environment): ServerSettings {
  return parseEnvironment(environmentSchema, environment);
}
