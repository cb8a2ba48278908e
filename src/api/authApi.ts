import { sendRequest, type ApiClient, type ApiSchemas } from './sendRequest';

export type Credentials = ApiSchemas['Credentials'];
export type ResetConfirmation = ApiSchemas['ResetConfirmation'];
export type Tokens = ApiSchemas['Tokens'];

export type AuthApi = {
  registerUser(credentials: Credentials): Promise<Tokens>;
  logInUser(credentials: Credentials): Promise<Tokens>;
  refreshSession(refreshToken: string): Promise<Tokens>;
  revokeSession(refreshToken: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: ResetConfirmation): Promise<Tokens>;
  deleteAccount(accessToken: string, password: string): Promise<void>;
};

export function createAuthApi(client: ApiClient): AuthApi {
  return {
    registerUser: (body) =>
      sendRequest((options) => client.POST('/auth/register', { ...options, body })),
    logInUser: (body) => sendRequest((options) => client.POST('/auth/login', { ...options, body })),
    refreshSession: (refreshToken) =>
      sendRequest((options) =>
        client.POST('/auth/refresh', { ...options, body: { refreshToken } }),
      ),
    revokeSession: (refreshToken) =>
      sendRequest((options) => client.POST('/auth/logout', { ...options, body: { refreshToken } })),
    requestPasswordReset: (email) =>
      sendRequest((options) =>
        client.POST('/auth/password-reset/request', { ...options, body: { email } }),
      ),
    confirmPasswordReset: (body) =>
      sendRequest((options) => client.POST('/auth/password-reset/confirm', { ...options, body })),
    deleteAccount: (accessToken, password) =>
      sendRequest((options) => client.DELETE('/account', { ...options, body: { password } }), {
        accessToken,
      }),
  };
}
