import type { AppContext } from '../../context.js';
import { runTransaction } from '../../db/database.js';
import { HttpError } from '../../errors.js';
import { insertSyncState } from '../sync/syncQueries.js';
import type { Credentials, Tokens } from './authSchemas.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { insertSession } from './sessionQueries.js';
import { signTokens } from './tokens.js';
import { findUserByEmail, insertUser, lockPasswordHash } from './userQueries.js';

export async function registerUser(
  { config, database }: AppContext,
  { email, password }: Credentials,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  const claims = await runTransaction(database, async (tx) => {
    const user = await insertUser(tx, email, passwordHash);
    if (!user) throw new HttpError(409, 'email_taken', 'An account with this email exists');
    await insertSyncState(tx, user.id);
    return insertSession(tx, user.id);
  });
  return signTokens(config.JWT_SECRET, claims);
}

function createCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'email or password is incorrect');
}

export async function logInUser(
  { config, database }: AppContext,
  { email, password }: Credentials,
): Promise<Tokens> {
  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();

  const claims = await runTransaction(database, async (tx) => {
    // A reset during the verification must not leave a session for the old password.
    if (!(await lockPasswordHash(tx, user))) throw createCredentialsError();
    return insertSession(tx, user.id);
  });
  return signTokens(config.JWT_SECRET, claims);
}
