import type { AppContext } from '../../context.js';
import { HttpError } from '../../errors.js';
import type { Tokens } from './authSchemas.js';
import { advanceSession, deleteSession, hasSession } from './sessionQueries.js';
import { signTokens, verifyToken } from './tokens.js';

function createTokenError(name: string): HttpError {
  return new HttpError(401, 'invalid_token', `${name} is missing, invalid, expired or revoked`);
}

/** Returns the user's id. The session is read on each request, so a revocation applies at once. */
export async function authenticateAccessToken(
  { config, database }: AppContext,
  accessToken: string,
): Promise<string> {
  const claims = await verifyToken(config.JWT_SECRET, 'access', accessToken);
  if (claims && (await hasSession(database, claims.sessionId))) return claims.userId;
  throw createTokenError('The bearer token');
}

/**
 * The previous token yields the current generation again, for a client that lost the response.
 * An older token shows that two clients share the session, so it is revoked.
 */
export async function refreshSession(
  { config, database }: AppContext,
  refreshToken: string,
): Promise<Tokens> {
  const claims = await verifyToken(config.JWT_SECRET, 'refresh', refreshToken);
  if (claims) {
    const nextClaims = { ...claims, generation: claims.generation + 1 };
    if (await advanceSession(database, nextClaims))
      return signTokens(config.JWT_SECRET, nextClaims);
    await deleteSession(database, claims.sessionId);
  }
  throw createTokenError('refreshToken');
}

export async function revokeSession({ config, database }: AppContext, refreshToken: string) {
  const claims = await verifyToken(config.JWT_SECRET, 'refresh', refreshToken);
  if (claims) await deleteSession(database, claims.sessionId);
}
