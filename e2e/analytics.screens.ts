import type { Page } from '@playwright/test';

import { addAccount, startTransaction } from './accountsSetup';
import { getField, openApp, openTab, tapButton, tapRadio, test } from './support/app';
import { captureScreen } from './support/screenshots';

async function captureCard(page: Page, title: string, name: string) {
  await page
    .getByRole('heading', { name: title })
    .evaluate((heading) => heading.parentElement?.parentElement?.scrollIntoView());
  await captureScreen(page, name);
}

test('analytics of a month', async ({ page }) => {
  await openApp(page, { path: 'analytics', seed: 'demo' });
  await captureScreen(page, 'analytics');
  await tapRadio(page, /^Food, /);
  await captureCard(page, 'Spending by category', 'analytics-slice');
  await tapButton(page, /See subcategories$/);
  await captureCard(page, 'Spending by category', 'analytics-subcategories');
  await captureCard(page, 'Balance trend', 'analytics-balance');
  await captureCard(page, 'Budget adherence', 'analytics-budgets');
});

test('analytics of a year, and of an account in debt', async ({ page }) => {
  await openApp(page, { path: 'analytics', seed: 'demo' });
  await tapRadio(page, 'Year');
  await tapButton(page, 'Previous year');
  await captureScreen(page, 'analytics-year');
  await tapButton(page, 'Account: All accounts');
  await tapRadio(page, /^Visa/);
  await captureCard(page, 'Income and spending', 'analytics-negative-balance');
});

test('analytics without data, then with one 12-digit point', async ({ page }) => {
  await openApp(page, { path: 'analytics', now: '2027-03-01T10:20:00+01:00' });
  await captureScreen(page, 'analytics-empty');
  await openTab(page, 'Accounts');
  await addAccount(page, 'Bank');
  await openTab(page, 'Analytics');
  await captureScreen(page, 'analytics-no-data');

  await tapButton(page, 'Add budget');
  await getField(page, 'Amount').fill('800000000000');
  await tapButton(page, /^Category/);
  await getField(page, 'Find or create a category').fill('Renovation'.repeat(20));
  await tapButton(page, /^Create “/);
  await tapButton(page, 'Save budget');
  await openTab(page, 'Accounts');
  await startTransaction(page, '987654321012');
  await tapRadio(page, /^Renovation/);
  await tapButton(page, 'Save expense');
  await openTab(page, 'Analytics');
  await page.getByRole('radio', { name: /^Renovation.*100%$/ }).waitFor();
  await captureCard(page, 'Spending by category', 'analytics-extreme');
  await captureCard(page, 'Balance trend', 'analytics-one-point');
});

test('analytics of a month in which a category has only a refund', async ({ page }) => {
  await openApp(page, { path: 'analytics', seed: 'demo', now: '2027-03-02T10:20:00+01:00' });
  await tapRadio(page, /Refund$/);
  await captureCard(page, 'Spending by category', 'analytics-refund');
});
