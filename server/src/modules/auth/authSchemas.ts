import { z } from 'zod';

export const RESET_CODE_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(1).max(128);
const newPasswordSchema = z.string().min(8).max(128);

export const registerRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const credentialsSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'Credentials' });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z
  .object({
    email: emailSchema,
    code: z.string().min(1).max(32).describe('Spaces and hyphens are ignored.'),
    password: newPasswordSchema,
  })
  .meta({ id: 'ResetConfirmation' });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), userId: z.uuid() })
  .meta({ id: 'Tokens' });

export type Credentials = z.output<typeof credentialsSchema>;
export type ResetConfirmation = z.output<typeof resetConfirmationSchema>;
export type Tokens = z.output<typeof tokensSchema>;
