import { z } from 'zod';

export const RESET_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = 'Enter an email like you@example.com';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .check(z.email(INVALID_EMAIL_MESSAGE));

const boundedPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);
const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use ${MIN_PASSWORD_LENGTH} characters or more`,
);

const resetCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH}-digit code from the email`);

export const emailFormSchema = z.object({ email: emailSchema });
export const passwordFormSchema = z.object({
  password: boundedPasswordSchema.min(1, 'Enter your password'),
});
export const signInFormSchema = emailFormSchema.extend(passwordFormSchema.shape);
export const createAccountFormSchema = emailFormSchema.extend({ password: newPasswordSchema });
export const resetFormSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });
