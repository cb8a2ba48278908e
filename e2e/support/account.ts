import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/api/authApi';
import { createApi } from '@/api/createApi';

import { getField, getVisibleText, openApp, tapButton } from './app';
import { API_URL } from './ports';

export const api = createApi({ baseUrl: API_URL });

export function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse' };
}

/** Creates an account through the API. */
export async function registerUser() {
  const credentials = createCredentials();
  const { accessToken } = await api.auth.registerUser(credentials);
  const { datasetId } = await api.sync.pullRecords(accessToken, {});
  return { ...credentials, accessToken, datasetId };
}

type TestUser = Awaited<ReturnType<typeof registerUser>>;

export function getPasswordField(page: Page) {
  return page.getByLabel('Password', { exact: true });
}

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await getField(page, 'Email').fill(email);
  await getPasswordField(page).fill(password);
}

/** Completes the open Sign in screen, by default as a new user, and waits until it closes. */
export async function signIn(page: Page, existingUser?: TestUser): Promise<TestUser> {
  const user = existingUser ?? (await registerUser());
  await fillCredentials(page, user);
  await tapButton(page, 'Sign in');
  await expect(getPasswordField(page)).toHaveCount(0);
  return user;
}

/** Opens the app, signs in, and waits on the Sync screen until the first sync has finished. */
export async function openSignedInApp(
  page: Page,
  { user, ...launchOptions }: { user?: TestUser; seed?: string; now?: string } = {},
): Promise<TestUser> {
  await openApp(page, { ...launchOptions, path: 'sync' });
  await tapButton(page, 'Sign in');
  const signedInUser = await signIn(page, user);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  return signedInUser;
}

/** Pushes one version of a note for each of `bodies`, as devices that edited it concurrently. */
export async function pushConcurrentNotes(
  { accessToken, datasetId }: TestUser,
  title: string,
  bodies: string[],
) {
  const note = { id: randomUUID(), title, createdAt: '2027-03-16T08:00:00.000Z' };
  const changes = bodies.map((body, index) => ({
    type: 'note',
    changeId: randomUUID(),
    record: { ...note, body, updatedAt: `2027-03-17T07:${index}5:00.000Z` },
  }));
  await api.sync.pushChanges(accessToken, { datasetId, changes });
}
