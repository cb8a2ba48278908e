import type { Page } from '@playwright/test';

import { signIn } from './support/account';
import { expect, getField, openApp, tapButton } from './support/app';

export const AGENT_ROUTE = '**/agent/message';

export async function openChat(page: Page, seed = 'demo') {
  await openApp(page, { path: 'ai', seed });
  await tapButton(page, 'Sign in');
  await signIn(page);
}

export function getTypingIndicator(page: Page) {
  return page.getByRole('progressbar', { name: 'Tessera is typing' });
}

export async function submitMessage(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await tapButton(page, 'Send');
}

/** Waits for the reply to each of `texts`. */
export async function sendMessages(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await Promise.all([page.waitForResponse(AGENT_ROUTE), submitMessage(page, text)]);
    await expect(getTypingIndicator(page)).toHaveCount(0);
  }
}

/** The newest card is first in the DOM. */
export function getProposalCards(page: Page, title: string) {
  return page.getByRole('group', { name: title });
}
