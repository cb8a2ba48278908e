import { screen, waitFor } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { completeTask } from '@/services/planner/tasks';
import { appendDiaryEntry } from '@/services/planner/textRecords';
import { fillField, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';

async function renderDiary(entry) {
  const context = await renderApp();
  if (entry) await context.execute(appendDiaryEntry, { mood: null, ...entry });
  await pressButton('Diary');
  return context;
}

function expectDiaryText(expectedText) {
  return waitFor(() =>
    expect(screen.getByLabelText('Diary text')).toHaveDisplayValue(expectedText),
  );
}

describe('DiaryScreen', () => {
  it('saves text and mood after a pause', async () => {
    const { db } = await renderDiary();

    await fillField('Diary text', 'A good day');
    await pressElement('radio', 'Good');

    await screen.findByText('Saved');
    expect(await listRecords(db, 'diary_entry')).toMatchObject([
      { date: '2027-03-17', text: 'A good day', mood: 4 },
    ]);
  });

  it('keeps unsaved text on its own date when another date is chosen', async () => {
    const { db } = await renderDiary();
    await fillField('Diary text', 'Written today');

    await pressElement('radio', 'Tuesday 16 March 2027');

    await expectDiaryText('');
    expect(await listRecords(db, 'diary_entry')).toMatchObject([
      { date: '2027-03-17', text: 'Written today' },
    ]);
  });

  it('opens an earlier entry', async () => {
    await renderDiary({ date: '2027-02-01', text: 'Snow' });

    await pressButton(/Monday 1 February/);

    await expectDiaryText('Snow');
  });

  it('shows a deleted entry again on Undo', async () => {
    await renderDiary({ date: '2027-03-17', text: 'Rain' });
    await pressButton('Delete entry');
    await expectDiaryText('');

    await pressButton('Undo');

    await expectDiaryText('Rain');
  });

  it('counts the tasks that were completed that day', async () => {
    const { execute, seedRecord } = await renderDiary();

    await execute(completeTask, await seedRecord('task', { title: 'Pay rent' }));

    expect(await screen.findByLabelText('task done: 1')).toBeOnTheScreen();
  });
});
