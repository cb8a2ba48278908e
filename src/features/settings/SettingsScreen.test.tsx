import { screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { deleteRecord } from '@/database/write/writeRecords';
import { fillField, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function renderSettings(options) {
  const context = await renderApp(await createTestContext(options));
  await pressButton('Settings');
  return context;
}

describe('SettingsScreen', () => {
  it('finds a currency by its name', async () => {
    await renderSettings();
    await pressButton(/^Default currency/);

    await fillField('Search', 'yen');
    await pressElement('radio', 'JPY');

    expect(await screen.findByRole('button', { name: 'Default currency, JPY' })).toBeOnTheScreen();
  });

  it('explains that app lock needs a device passcode', async () => {
    const { adapters } = await renderSettings();
    jest.spyOn(adapters.deviceAuthenticator, 'isAvailable').mockResolvedValue(false);

    await pressElement('switch', 'App lock');

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen();
  });

  it('keeps app lock on when authentication to turn it off fails', async () => {
    const { adapters, database } = await renderSettings();
    await pressElement('switch', 'App lock');
    await screen.findByRole('switch', { checked: true });
    jest.spyOn(adapters.deviceAuthenticator, 'authenticate').mockResolvedValue(false);
    const runTransaction = jest.spyOn(database, 'runTransaction');

    await pressElement('switch', 'App lock');

    expect(runTransaction).not.toHaveBeenCalled();
  });

  it('returns to a signed-out first launch with no notification after deleting all local data', async () => {
    const { seedRecord, adapters, db } = await renderSettings({ isSignedIn: true });
    await seedRecord('reminder', { title: 'Call', fireAt: '2027-03-18T10:00' });
    await waitFor(() => expect(adapters.notifier.listPendingNotifications()).toHaveLength(1));

    await pressButton('Delete all local data');
    await pressButton('Delete everything');

    await screen.findByRole('button', { name: 'Get started' });
    expect(await listRecords(db, 'reminder')).toEqual([]);
    expect(await adapters.tokenStore.getSession()).toBeNull();
    await waitFor(() => expect(adapters.notifier.listPendingNotifications()).toEqual([]));
  });
});

describe('DefaultViewsScreen', () => {
  it('opens the chosen Productivity view on return', async () => {
    await renderSettings();
    await pressButton('Default views');
    await pressButton(/^Productivity/);
    await pressElement('radio', 'Habits');
    await screen.findByRole('button', { name: 'Productivity, Habits' });

    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Habits', selected: true })).toBeOnTheScreen();
  });
});

describe('NotificationSettingsScreen', () => {
  it('cancels pending reminders when their switch is turned off', async () => {
    const { seedRecord, adapters } = await renderSettings();
    await seedRecord('reminder', { title: 'Call', fireAt: '2027-03-18T10:00' });
    await waitFor(() => expect(adapters.notifier.listPendingNotifications()).toHaveLength(1));
    await pressButton('Notifications');

    await pressElement('switch', 'Reminders');

    await waitFor(() => expect(adapters.notifier.listPendingNotifications()).toEqual([]));
  });
});

describe('RecentlyDeletedScreen', () => {
  it('restores a deleted note', async () => {
    const { seedRecord, execute, db } = await renderSettings();
    await execute(deleteRecord, 'note', (await seedRecord('note', { title: 'Idea' })).id);
    await pressButton('Recently deleted');

    await pressButton('Restore Idea');

    await screen.findByText('Nothing deleted lately');
    expect(await listRecords(db, 'note')).toHaveLength(1);
  });
});

describe('AboutScreen', () => {
  it('states what leaves the phone', async () => {
    await renderSettings();

    await pressButton('About Tessera');

    expect(await screen.findByText('What leaves your phone')).toBeOnTheScreen();
  });
});
