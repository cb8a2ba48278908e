import { act, screen } from '@testing-library/react-native';

import { getSettings } from '@/database/repositories/settingsRepository';
import { EPOCH } from '@/domain/time/localTime';
import { registerUser } from '@/services/account/accountActions';
import { launchApp, pressButton, pressElement } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function launchFreshInstall() {
  const context = await createTestContext();
  await launchApp(context);
  return context;
}

describe('WelcomeScreen', () => {
  it('stores the confirmed choices as generated settings', async () => {
    const { db } = await launchFreshInstall();
    await pressButton('Get started');
    await pressButton('Week starts on, Monday');
    await pressElement('radio', 'Sunday');

    await pressButton('Start planning');

    await screen.findByText('Good morning');
    expect(await getSettings(db)).toMatchObject({
      weekStart: 0,
      defaultCurrency: 'EUR',
      updatedAt: EPOCH,
    });
  });

  it('opens Today on Skip, without asking for a permission', async () => {
    const { adapters } = await launchFreshInstall();

    await pressButton('Skip');

    await screen.findByText('Add your first task');
    expect(await adapters.notifier.getPermission()).toBe('undetermined');
  });

  it('opens Today after signing in', async () => {
    const context = await launchFreshInstall();

    await act(() =>
      registerUser(context, { email: 'owner@example.com', password: 'long enough password' }),
    );

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  });
});
