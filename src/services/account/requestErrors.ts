import { ApiError, NetworkError } from '@/api/apiErrors';
import { DomainError } from '@/domain/errors';
import { formatCount } from '@/domain/text';
import { MS_PER_MINUTE } from '@/domain/time/localTime';

const FIELD_ERRORS: Record<string, { field: string; message: string }> = {
  invalid_credentials: { field: 'password', message: 'That email and password don’t match.' },
  invalid_password: { field: 'password', message: 'That isn’t your password.' },
  email_taken: { field: 'email', message: 'This email already has an account. Sign in instead.' },
  invalid_reset_code: { field: 'code', message: 'That code is wrong or has expired.' },
};

/** Rethrows a failed request as a DomainError with a message for the user. */
export function rethrowRequestError(error: unknown): never {
  if (error instanceof NetworkError) {
    throw new DomainError('Can’t reach the server. Check your connection and try again.');
  }
  if (!(error instanceof ApiError)) throw error;

  const fieldError = FIELD_ERRORS[error.code ?? ''];
  if (fieldError) throw new DomainError(fieldError.message, fieldError.field);
  if (error.status === 429) {
    const delayMin = Math.max(1, Math.ceil(error.retryAfterMs / MS_PER_MINUTE));
    throw new DomainError(`Too many attempts. Try again in ${formatCount(delayMin, 'minute')}.`);
  }
  throw new DomainError('The server had a problem. Try again in a moment.');
}
