import { v4 as uuidv4 } from 'uuid';

import { ApiError } from '@/api/apiErrors';
import type { AuthApi, Tokens } from '@/api/authApi';

export const FAKE_RESET_CODE = '12345678';

type FakeUser = { userId: string; email: string; password: string; resetCode?: string };

export function createFakeAuthApi(): AuthApi {
  const usersByEmail = new Map<string, FakeUser>();
  const sessionsById = new Map<string, { user: FakeUser; generation: number }>();

  function issueTokens(user: FakeUser, sessionId = uuidv4(), generation = 0): Tokens {
    sessionsById.set(sessionId, { user, generation });
    const token = `${sessionId}/${generation}`;
    return {
      userId: user.userId,
      accessToken: `${token}/access`,
      refreshToken: `${token}/refresh`,
    };
  }

  function parseToken(token: string) {
    const [sessionId = '', generation] = token.split('/');
    return { sessionId, generation: Number(generation), session: sessionsById.get(sessionId) };
  }

  function revokeUserSessions(user: FakeUser) {
    for (const [sessionId, session] of sessionsById) {
      if (session.user === user) sessionsById.delete(sessionId);
    }
  }

  return {
    async registerUser({ email, password }) {
      if (usersByEmail.has(email)) throw new ApiError({ status: 409, code: 'email_taken' });
      const user = { userId: uuidv4(), email, password };
      usersByEmail.set(email, user);
      return issueTokens(user);
    },
    async logInUser({ email, password }) {
      const user = usersByEmail.get(email);
      if (user?.password !== password)
        throw new ApiError({ status: 401, code: 'invalid_credentials' });
      return issueTokens(user);
    },
    async refreshSession(refreshToken) {
      const { sessionId, generation, session } = parseToken(refreshToken);
      if (session && session.generation <= generation + 1) {
        return issueTokens(session.user, sessionId, generation + 1);
      }
      sessionsById.delete(sessionId);
      throw new ApiError({ status: 401, code: 'invalid_token' });
    },
    async revokeSession(refreshToken) {
      sessionsById.delete(parseToken(refreshToken).sessionId);
    },
    async requestPasswordReset(email) {
      const user = usersByEmail.get(email);
      if (user) user.resetCode = FAKE_RESET_CODE;
    },
    async confirmPasswordReset({ email, code, password }) {
      const user = usersByEmail.get(email);
      if (user?.resetCode !== code) throw new ApiError({ status: 400, code: 'invalid_reset_code' });
      Object.assign(user, { password, resetCode: undefined });
      revokeUserSessions(user);
      return issueTokens(user);
    },
    async deleteAccount(accessToken, password) {
      const user = parseToken(accessToken).session?.user;
      if (!user) throw new ApiError({ status: 401, code: 'invalid_token' });
      if (user.password !== password) throw new ApiError({ status: 403, code: 'invalid_password' });
      revokeUserSessions(user);
      usersByEmail.delete(user.email);
    },
  };
}
