import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

const listSchema = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const positiveIntegerSchema = z.coerce.number().int().positive();

/** What the maintenance commands need. */
export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export const appConfigSchema = databaseConfigSchema.extend({
  NODE_ENV: z.enum(['production', 'development', 'test']).default('production'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  JWT_SECRET: z
    .string()
    .refine(
      (secret) =>
        secret.length >= MIN_SECRET_LENGTH &&
        new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
      `Must be at least ${MIN_SECRET_LENGTH} random characters; use \`openssl rand -base64 48\``,
    ),
  TRUST_PROXY: z.union([positiveIntegerSchema, listSchema]).default(['loopback']),
  CORS_ORIGINS: listSchema.default([]),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(20),
});

export const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().default('Tessera <no-reply@localhost>'),
});

export type AppConfig = z.output<typeof appConfigSchema>;
export type MailConfig = z.output<typeof mailConfigSchema>;

export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
