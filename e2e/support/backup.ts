import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { tapButton } from './app';

/** Exports from the Settings screen, and returns the file's text. */
export async function exportBackupText(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await tapButton(page, 'Export to JSON');
  return readFile(await (await download).path(), 'utf8');
}

/** Answers the restore screen's file picker. */
export async function chooseBackupText(page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  const file = {
    name: 'tessera-2027-03-17.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await chooser).setFiles(file);
}
