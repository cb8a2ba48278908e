import { act, screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';

async function renderNotes(...inputs) {
  const context = await renderApp();
  for (const input of inputs) await context.seedRecord('note', input);
  await pressButton('Notes');
  return context;
}

const NOTE = { title: 'Packing list', body: 'Passport' };

describe('NotesScreen', () => {
  it('copies a note’s title and body', async () => {
    const { adapters } = await renderNotes(NOTE);
    const copyText = jest.spyOn(adapters.clipboard, 'copyText');

    await pressButton('Copy Packing list');

    expect(copyText).toHaveBeenCalledWith('Packing list\n\nPassport');
  });

  it('shows "No results" for a search with no match', async () => {
    await renderNotes(NOTE);

    await pressButton('Search notes');
    await fillField('Find a note', 'zebra');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });
});

describe('NoteEditScreen', () => {
  it('saves a new note on leaving the screen', async () => {
    await renderNotes();
    await pressButton('Add note');
    await fillField('Note text', 'Pottery class');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Pottery class' })).toBeOnTheScreen();
  });

  it('saves an edit on leaving the app', async () => {
    const { adapters, db } = await renderNotes(NOTE);
    await pressButton('Packing list');
    await fillField('Note text', 'Passport and tickets');

    await act(() => adapters.appLifecycle.emit('background'));

    expect(await listRecords(db, 'note')).toMatchObject([{ body: 'Passport and tickets' }]);
  });

  it('asks before leaving with text that is too long to save', async () => {
    await renderNotes(NOTE);
    await pressButton('Packing list');
    await fillField('Note text', 'a'.repeat(50_001));

    await pressButton('Back');

    expect(
      await screen.findByText(/couldn’t be saved. Use 50,000 characters or fewer/),
    ).toBeOnTheScreen();
  });

  it('pins a note', async () => {
    await renderNotes(NOTE);
    await pressButton('Packing list');

    await pressButton('Pin note');
    await pressButton('Back');

    expect(await screen.findByText('Pinned')).toBeOnTheScreen();
  });

  it('deletes a note', async () => {
    await renderNotes(NOTE);
    await pressButton('Packing list');

    await pressButton('Delete note');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });
});
