import { jwtVerify, SignJWT } from 'jose';

import type { Tokens } from './authSchemas.js';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_LIFETIME = '15m';

type TokenType = 'access' | 'refresh';

export type SessionClaims = { userId: string; sessionId: string; generation: number };

export async function signTokens(
  secret: string,
  { userId, sessionId, generation }: SessionClaims,
): Promise<Tokens> {
  const key = Buffer.from(secret);
  const buildToken = (type: TokenType) =>
    new SignJWT({ sid: sessionId, generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setAudience(type)
      .setIssuedAt();
  return {
    accessToken: await buildToken('access').setExpirationTime(ACCESS_TOKEN_LIFETIME).sign(key),
    // Its expiry is the session's, which is stored.
    refreshToken: await buildToken('refresh').sign(key),
    userId,
  };
}

/** Returns undefined for a token that is malformed, forged, expired or not of this `type`. */
export function verifyToken(
  secret: string,
  type: TokenType,
  token: string,
): Promise<SessionClaims | undefined> {
  return jwtVerify<{ sub: string; sid: string; generation: number }>(token, Buffer.from(secret), {
    algorithms: [ALGORITHM],
    audience: type,
  }).then(
    ({ payload: { sub, sid, generation } }) => ({ userId: sub, sessionId: sid, generation }),
    () => undefined,
  );
}
