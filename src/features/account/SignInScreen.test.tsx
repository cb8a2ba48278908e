import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/apiErrors';
import { createApi } from '@/api/createApi';
import { TEST_CREDENTIALS } from '@dev/fakes/fakeApi';
import { FAKE_RESET_CODE } from '@dev/fakes/fakeAuthApi';
import { fillField, launchApp, pressButton } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function openSignIn() {
  const context = await createTestContext();
  await context.api.auth.registerUser(TEST_CREDENTIALS);
  await launchApp(context);
  await pressButton('Sign in');
  return context;
}

async function submitCredentials(buttonName, overrides = {}) {
  const { email, password } = { ...TEST_CREDENTIALS, ...overrides };
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

async function expectSignedIn({ adapters }, email = TEST_CREDENTIALS.email) {
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(await adapters.tokenStore.getSession()).toMatchObject({ email });
}

describe('SignInScreen', () => {
  it('signs in with an email typed with capitals and a trailing space', async () => {
    const context = await openSignIn();

    await submitCredentials('Sign in', { email: 'You@Example.com ' });

    await expectSignedIn(context);
  });

  it.each([
    [/don’t match/, new ApiError({ status: 401, code: 'invalid_credentials' })],
    [/Try again in 2 minutes/, new ApiError({ status: 429, retryAfterMs: 90_000 })],
    [/Can’t reach the server/, new NetworkError()],
  ])('shows %s and keeps the input for another attempt', async (expectedMessage, error) => {
    const context = await openSignIn();
    jest.spyOn(context.api.auth, 'logInUser').mockRejectedValueOnce(error);

    await submitCredentials('Sign in');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('Sign in');

    await expectSignedIn(context);
  });

  it('creates an account', async () => {
    const context = await openSignIn();
    await pressButton('Create an account');

    await submitCredentials('Create account', { email: 'new@example.com' });

    await expectSignedIn(context, 'new@example.com');
  });

  it.each([
    [/already has an account/, {}],
    [/Use 8 characters or more/, { password: 'short' }],
  ])('refuses a new account with %s', async (expectedMessage, overrides) => {
    await openSignIn();
    await pressButton('Create an account');

    await submitCredentials('Create account', overrides);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('resets the password of the typed email with a pasted code', async () => {
    const context = await openSignIn();
    await submitCredentials('Forgot password?');
    await pressButton('Send code');

    await fillField('Code', ` ${FAKE_RESET_CODE.slice(0, 4)} ${FAKE_RESET_CODE.slice(4)}\n`);
    await fillField('New password', 'a new password');
    await pressButton('Set new password');

    await expectSignedIn(context);
  });

  it('marks its fields for password managers', async () => {
    await openSignIn();

    expect(await screen.findByLabelText('Email')).toHaveProp('autoComplete', 'username');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
    await pressButton('Create an account');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
  });

  it('explains a build without a server instead of showing the form', async () => {
    await launchApp(await createTestContext({ api: createApi({ baseUrl: null }) }));

    await pressButton('Sign in');

    expect(await screen.findByText('Accounts aren’t available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Email')).toBeNull();
  });
});
