import { addAccount } from './accountsSetup';
import {
  AGENT_ROUTE,
  getProposalCards,
  getTypingIndicator,
  openChat,
  sendMessages,
  submitMessage,
} from './agentSetup';
import {
  expect,
  getButton,
  getVisibleText,
  openTab,
  resumeAppAt,
  tapButton,
  test,
} from './support/app';

const LUNCH_REQUEST = 'add lunch 12 euros to cash';

async function expectCashBalance(page, balance) {
  await openTab(page, 'Finance', 'Accounts');
  await expect(getButton(page, `Cash, ${balance}`)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openChat(page, 'empty');
  await openTab(page, 'Finance', 'Accounts');
  await addAccount(page, 'Cash', { balance: '100' });
  await addAccount(page, 'Bank');
  await openTab(page, 'AI Center');
});

test('acceptance 8: a proposal writes one transaction, and only after Confirm', async ({
  page,
}) => {
  await sendMessages(page, LUNCH_REQUEST);
  await expect(getProposalCards(page, 'New expense')).toContainText('€12.00');
  await openTab(page, 'Finance', 'Transactions');
  await expect(getVisibleText(page, /^No transactions/)).toBeVisible();

  await openTab(page, 'AI Center');
  await tapButton(page, 'Confirm');

  await expect(getButton(page, 'View transaction')).toBeVisible();
  await openTab(page, 'Finance');
  await expect(getButton(page, /^Lunch/)).toHaveCount(1);
  await expectCashBalance(page, '€88.00');
});

test('a suggestion answers a clarifying question', async ({ page }) => {
  await sendMessages(page, 'add lunch 12 euros');

  await tapButton(page, 'Cash');
  await tapButton(page, 'Confirm');

  await expectCashBalance(page, '€88.00');
});

test('a correction cancels the proposal that it replaces', async ({ page }) => {
  await sendMessages(page, LUNCH_REQUEST, 'no, make it 15');

  await expect(getProposalCards(page, 'New expense')).toContainText(['€15.00', 'Cancelled']);
  await tapButton(page, 'Confirm');
  await expectCashBalance(page, '€85.00');
});

test('Cancel writes nothing', async ({ page }) => {
  await sendMessages(page, LUNCH_REQUEST);

  await tapButton(page, 'Cancel');

  await expect(getProposalCards(page, 'New expense')).toContainText('Cancelled');
  await expectCashBalance(page, '€100.00');
});

test('a proposal stays open until its form saves', async ({ page }) => {
  await sendMessages(page, LUNCH_REQUEST);
  await tapButton(page, 'Edit');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Confirm')).toBeVisible();

  await tapButton(page, 'Edit');
  await tapButton(page, 'Save expense');

  await expect(getProposalCards(page, 'New expense')).toContainText('Edited and saved');
  await expect(getButton(page, 'Confirm')).toHaveCount(0);
  await expectCashBalance(page, '€88.00');
});

test('a proposal expires after ten minutes', async ({ page }) => {
  await resumeAppAt(page, '2027-03-17T11:00:00+01:00');
  await sendMessages(page, LUNCH_REQUEST);
  await resumeAppAt(page, '2027-03-17T11:09:00+01:00');
  await expect(getVisibleText(page, /^Expires in [01]:/)).toBeVisible();

  await resumeAppAt(page, '2027-03-17T11:11:00+01:00');

  await expect(getProposalCards(page, 'New expense')).toContainText('Expired');
  await expect(getButton(page, 'Confirm')).toHaveCount(0);
});

test('Retry sends a message again after a network failure', async ({ page }) => {
  await page.route(AGENT_ROUTE, (route) => route.abort(), { times: 1 });
  await submitMessage(page, LUNCH_REQUEST);

  await tapButton(page, 'Retry');

  await expect(getProposalCards(page, 'New expense')).toHaveCount(1);
  await expect(getTypingIndicator(page)).toHaveCount(0);
});
