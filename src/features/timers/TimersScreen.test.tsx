import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';

async function renderTimers() {
  const context = await renderApp();
  await pressButton('Timers');
  return context;
}

async function openNewTimeLog() {
  await renderTimers();
  await pressButton('Log time');
  await pressButton('Save time log');
  await pressButton(/^Focus/);
}

describe('TimersScreen', () => {
  it('counts down from a custom length', async () => {
    await renderTimers();
    await pressButton('Custom');
    await fillField('Minutes', '7');
    await pressButton('Set length');

    await pressButton('Start');

    expect(await screen.findByText('Ends at 10:27')).toBeOnTheScreen();
  });

  it('logs nothing for a discarded timer', async () => {
    await renderTimers();
    await pressButton('Start');

    await pressButton('Discard timer');

    await screen.findByRole('button', { name: 'Start' });
    expect(screen.getByText('No time logged yet')).toBeOnTheScreen();
  });

  it('logs a timer that was started from a task on that task', async () => {
    const { seedRecord, adapters } = await renderApp();
    await seedRecord('task', { title: 'Draft proposal' });
    await openTab('Tasks');
    await pressButton('Draft proposal');
    await pressButton('Start timer');
    await screen.findByText('00:00');
    adapters.clock.advanceTime(25 * 60_000);

    await pressButton('Stop and save');

    expect(await screen.findByRole('button', { name: 'Today, 10:20' })).toHaveTextContent(
      /^Draft proposal.*25 min$/,
    );
  });
});

describe('TimeLogEditScreen', () => {
  it('changes the time spent', async () => {
    await openNewTimeLog();

    await pressButton(/^Time spent/);
    await pressElement('radio', '1 h 30 min');
    await pressButton('Save time log');

    expect(await screen.findByText('1 h 30 min this week')).toBeOnTheScreen();
  });

  it('deletes a time log', async () => {
    await openNewTimeLog();

    await pressButton('Delete time log');

    expect(await screen.findByText('No time logged yet')).toBeOnTheScreen();
  });
});
