import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { listRecords } from '@/database/readRecords';
import { getSyncState } from '@/services/sync/syncState';
import { TEST_CREDENTIALS } from '@dev/fakes/fakeApi';
import { fillField, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

let context, note;

beforeEach(async () => {
  context = await createTestContext({ isSignedIn: true });
  note = await context.seedRecord('note', { title: 'Packing list' });
});

async function openSync() {
  await renderApp(context);
  await pressButton('Settings');
  await pressButton(/^Account and sync/);
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

describe('SyncScreen', () => {
  it('shows the pending count while offline, and syncs on reconnection', async () => {
    await context.adapters.connectivity.setConnected(false);
    await openSync();
    await expectText('1 change is saved on this phone and will sync when you’re back online.');

    await act(() => context.adapters.connectivity.setConnected(true));

    await expectText('Up to date');
  });

  it('syncs on pull to refresh', async () => {
    await openSync();
    await expectText('Today, 10:20');
    context.adapters.clock.setLocalTime('2027-03-17T11:00');

    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    await expectText('Today, 11:00');
  });

  it('turns sync off', async () => {
    await openSync();

    await pressElement('switch', 'Sync');

    await expectText('Sync is off');
  });

  it('shows the reason for a rejected record, and sends it again on Retry', async () => {
    const error = { code: 'invalid_change', message: 'record.id: Invalid GUID' };
    jest
      .spyOn(context.api.sync, 'pushChanges')
      .mockResolvedValueOnce({ results: [{ id: note.id, status: 'rejected', error }] });
    await openSync();
    await expectText(/Invalid GUID/);

    await pressButton('Retry Packing list');

    await expectText('Up to date');
  });

  it('warns before a sign-out while a deletion is pending', async () => {
    await context.adapters.connectivity.setConnected(false);
    await openSync();
    await pressButton('Delete account data');
    await pressButton('Delete data');
    await expectText('Deletion pending');

    await pressButton(/^Sign out/);

    await expectText(/hasn’t been deleted yet/);
  });

  it('deletes the account with its password and keeps the local data', async () => {
    await openSync();
    await pressButton('Delete account');

    await fillField('Password', TEST_CREDENTIALS.password);
    await pressButton('Delete for good');

    await expectText('Your data is on this phone');
    await expect(context.api.auth.logInUser(TEST_CREDENTIALS)).rejects.toThrow();
    expect(await listRecords(context.db, 'note')).toHaveLength(1);
  });

  it('asks about the local data when another user signs in', async () => {
    await openSync();
    await pressButton(/^Sign out/);
    await pressButton('Sign out');
    await pressButton('Sign in');
    await pressButton('Create an account');

    await fillField('Email', 'other@example.com');
    await fillField('Password', 'another password');
    await pressButton('Create account');

    await expectText('This data is from another account');
  });
});

describe('an expired session', () => {
  it('prompts for a sign-in with the email filled in', async () => {
    await context.api.auth.revokeSession(context.session.getSession().refreshToken);
    await renderApp(context);

    const request = context.session.sendAuthenticated(context.api.auth.deleteAccount);
    await act(() => expect(request).rejects.toThrow());
    await pressButton('Sign in again');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(TEST_CREDENTIALS.email);
  });
});

describe('a dataset that another device deleted', () => {
  beforeEach(async () => {
    await context.api.sync.deleteAccountData('', (await getSyncState(context.db)).datasetId);
    await renderApp(context);
    await pressButton('Review');
  });

  it('leaves the server empty when the data is kept on the phone', async () => {
    await pressButton(/^Keep it on this phone only/);

    await expectText('Sync is off');
    expect(context.api.sync.log).toEqual([]);
  });

  it('is filled again by an upload', async () => {
    await pressButton(/^Upload it/);
    await pressButton('Upload');

    await expectText('Up to date');
    expect(context.api.sync.log.map(({ record }) => record.id)).toContain(note.id);
  });

  it('offers an export before the local data is erased', async () => {
    await pressButton(/^Erase it/);
    await pressButton('Export a backup first');
    await pressButton('Erase');

    await expectText('Up to date');
    expect(context.adapters.fileAccess.sharedFiles[0].text).toContain('Packing list');
    expect(await listRecords(context.db, 'note')).toEqual([]);
  });
});
