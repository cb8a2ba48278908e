import { screen } from '@testing-library/react-native';

import { listRecords } from '@/database/readRecords';
import { deleteRecord } from '@/database/write/writeRecords';
import { serializeBackup } from '@/services/backup/exportBackup';
import { launchApp, pressButton, pressElement, renderApp } from '@dev/testing/renderApp';
import { createTestContext } from '@dev/testing/testContext';

async function exportOneNote({ seedRecord, execute }) {
  const note = await seedRecord('note', { title: 'Idea' });
  return { note, text: (await execute(serializeBackup)).join('') };
}

async function chooseFile({ adapters }, text) {
  adapters.fileAccess.setPickedFile(text);
  await pressButton(/^Restore (from )?a backup/);
  await pressButton('Choose a file');
}

describe('RestoreBackupScreen', () => {
  it('previews the counts before anything is written', async () => {
    const { text } = await exportOneNote(await createTestContext());
    const context = await createTestContext();
    await launchApp(context);

    await chooseFile(context, text);

    expect(await screen.findByText('1 new')).toBeOnTheScreen();
    expect(await listRecords(context.db, 'note')).toEqual([]);
  });

  it('brings back a record that was deleted since the backup', async () => {
    const context = await renderApp();
    const { note, text } = await exportOneNote(context);
    await context.execute(deleteRecord, 'note', note.id);
    await pressButton('Settings');
    await chooseFile(context, text);

    await pressElement('checkbox', 'Bring back 1 deleted item');
    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(await listRecords(context.db, 'note')).toHaveLength(1);
  });

  it('names the cause for a foreign file', async () => {
    const context = await renderApp();
    await pressButton('Settings');

    await chooseFile(context, 'date,amount');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a Tessera backup/);
  });
});
