import { randomInt } from 'node:crypto';

import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { HttpError } from '../../errors.js';
import { createKeyedHash } from '../../keyedHash.js';
import { RESET_CODE_LENGTH, type ResetConfirmation, type Tokens } from './authSchemas.js';
import { consumeReset, countResetAttempt, upsertReset } from './passwordResetQueries.js';
import { hashPassword } from './passwords.js';
import { deleteUserSessions, insertSession } from './sessionQueries.js';
import { signTokens } from './tokens.js';
import { findUserByEmail, updatePasswordHash } from './userQueries.js';

const CODE_LIFETIME_MIN = 15;

function hashCode(secret: string, userId: string, code: string): string {
  return createKeyedHash(secret, `reset-code/${userId}`, code.replace(/[\s-]/g, ''));
}

function buildResetMail(to: string, code: string) {
  const text = [
    `Your Tessera code is ${code}`,
    `Enter it in the app to choose a new password. It works for ${CODE_LIFETIME_MIN} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n');
  return { to, subject: 'Reset your Tessera password', text };
}

export async function requestPasswordReset(
  { config, database, logger, mailer }: AppContext,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(database, email);
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  await upsertReset(database, {
    userId: user.id,
    codeHash: hashCode(config.JWT_SECRET, user.id, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MIN * 60_000),
  });
  // Not awaited, because SMTP latency or failure would show that the account exists.
  // The error's message is not logged, because it can quote the recipient.
  mailer
    .sendMail(buildResetMail(email, code))
    .catch((error) =>
      logger.error({ code: error.code, responseCode: error.responseCode }, 'Sending mail failed'),
    );
}

function createCodeError(): HttpError {
  return new HttpError(400, 'invalid_reset_code', 'code is incorrect, expired or out of attempts');
}

export async function confirmPasswordReset(
  { config, database }: AppContext,
  { email, code, password }: ResetConfirmation,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(database, email);
  // Counted outside the transaction, which an incorrect code rolls back.
  if (!user || !(await countResetAttempt(database, user.id))) throw createCodeError();

  const claims = await runTransaction(database, async (tx) => {
    const codeHash = hashCode(config.JWT_SECRET, user.id, code);
    if (!(await consumeReset(tx, user.id, codeHash))) throw createCodeError();
    await updatePasswordHash(tx, user.id, passwordHash);
    await deleteUserSessions(tx, user.id);
    return insertSession(tx, user.id);
  });
  return signTokens(config.JWT_SECRET, claims);
}
