import { defineRoute } from '../../http/defineRoute.js';
import {
  AUTH_ADDRESS_LIMIT,
  LOGIN_EMAIL_LIMIT,
  RESET_EMAIL_LIMIT,
  SESSION_ADDRESS_LIMIT,
} from './authRateLimits.js';
import {
  credentialsSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  tokensSchema,
} from './authSchemas.js';
import { logInUser, registerUser } from './authService.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordResetService.js';
import { refreshSession, revokeSession } from './sessionService.js';

const SESSION_RESPONSE = { status: 200, description: 'A new session.', schema: tokensSchema };

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'registerUser',
    summary: 'Create an account',
    access: 'public',
    rateLimits: [AUTH_ADDRESS_LIMIT],
    body: registerRequestSchema,
    response: { ...SESSION_RESPONSE, status: 201 },
    errors: { 409: '`email_taken`: an account with this email exists.' },
    handle: (context, { body }) => registerUser(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logInUser',
    summary: 'Start a session',
    access: 'public',
    rateLimits: [AUTH_ADDRESS_LIMIT, LOGIN_EMAIL_LIMIT],
    body: credentialsSchema,
    response: SESSION_RESPONSE,
    errors: { 401: '`invalid_credentials`: the email is unknown or the password is incorrect.' },
    handle: (context, { body }) => logInUser(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange the current or the previous refresh token for new tokens',
    access: 'public',
    rateLimits: [SESSION_ADDRESS_LIMIT],
    body: refreshRequestSchema,
    response: { ...SESSION_RESPONSE, description: 'The rotated tokens.' },
    errors: { 401: '`invalid_token`: the token is not valid. An older token revokes its session.' },
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'revokeSession',
    summary: 'Revoke a session',
    access: 'public',
    rateLimits: [SESSION_ADDRESS_LIMIT],
    body: refreshRequestSchema,
    response: { status: 204, description: 'The session no longer exists.' },
    handle: (context, { body }) => revokeSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/request',
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset code',
    access: 'public',
    rateLimits: [AUTH_ADDRESS_LIMIT, RESET_EMAIL_LIMIT],
    body: resetRequestSchema,
    response: { status: 202, description: 'A code is sent if the account exists.' },
    handle: (context, { body }) => requestPasswordReset(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    operationId: 'confirmPasswordReset',
    summary: 'Set a new password and revoke every earlier session',
    access: 'public',
    rateLimits: [AUTH_ADDRESS_LIMIT],
    body: resetConfirmationSchema,
    response: SESSION_RESPONSE,
    errors: { 400: '`invalid_request`, or `invalid_reset_code` for an incorrect or expired code.' },
    handle: (context, { body }) => confirmPasswordReset(context, body),
  }),
];
