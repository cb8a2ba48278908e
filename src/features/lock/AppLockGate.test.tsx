import { act, screen } from '@testing-library/react-native';

import { setDeviceValue } from '@/database/deviceValues';
import { IS_LOCK_ENABLED } from '@/services/appLock';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function renderLockedApp() {
  const context = await createTestContext();
  await context.execute(setDeviceValue, IS_LOCK_ENABLED, true);
  const authenticate = jest
    .spyOn(context.adapters.deviceAuthenticator, 'authenticate')
    .mockResolvedValue(false);
  await renderApp(context);

  async function unlockApp() {
    authenticate.mockResolvedValueOnce(true);
    await pressButton('Unlock');
  }
  return { ...context, unlockApp };
}

describe('AppLockGate', () => {
  it('hides the app at launch until authentication succeeds', async () => {
    const { unlockApp } = await renderLockedApp();
    expect(screen.queryByRole('tab', { name: 'Today' })).toBeNull();

    await unlockApp();

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('hides a record that a notification opens until the app is unlocked', async () => {
    const { adapters, seedRecord, unlockApp } = await renderLockedApp();
    const { id, dueAt } = await seedRecord('task', { title: 'Private', dueAt: '2027-03-17T10:00' });

    await act(() =>
      adapters.notifier.emitResponse({
        action: 'open',
        target: { type: 'task', id, occurrenceAt: dueAt },
      }),
    );

    expect(screen.queryByLabelText('Title')).toBeNull();
    await unlockApp();
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Private');
  });

  it('covers an open sheet in the app switcher and keeps its input', async () => {
    const { adapters, unlockApp } = await renderLockedApp();
    await unlockApp();
    await pressButton('Quick add');
    await fillField('Title', 'Private');

    await act(() => adapters.appLifecycle.emit('inactive'));

    expect(screen.queryByLabelText('Title')).toBeNull();
    await act(() => adapters.appLifecycle.emit('active'));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Private');
  });
});
