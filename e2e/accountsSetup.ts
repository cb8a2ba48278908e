import type { Page } from '@playwright/test';

import { expect, getButton, getField, tapButton, tapRadio } from './support/app';

/** Starts and ends on the Accounts tab. */
export async function addAccount(
  page: Page,
  name: string,
  { balance = '', currency }: { balance?: string; currency?: string } = {},
) {
  await tapButton(page, 'Add account');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Opening balance').fill(balance);
  if (currency) {
    await tapButton(page, /^Currency/);
    await tapRadio(page, new RegExp(`^${currency}`));
  }
  await tapButton(page, 'Save account');
  await expect(getButton(page, new RegExp(`^${name}, `))).toBeVisible();
}

/** Opens the editor from "+" and enters `digits` on the keypad. */
export async function startTransaction(page: Page, digits: string) {
  await tapButton(page, 'New transaction');
  for (const digit of digits) await tapButton(page, digit);
}
