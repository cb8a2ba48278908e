import { addAccount, startTransaction } from './accountsSetup';
import {
  expect,
  getButton,
  getField,
  openApp,
  openTab,
  tapButton,
  tapRadio,
  test,
} from './support/app';

async function startAutomation(page, name, triggerLabel) {
  await openApp(page, { path: 'accounts' });
  await addAccount(page, 'Bank');
  await openTab(page, 'Automation');
  await tapButton(page, 'Add automation');
  await getField(page, 'Name').fill(name);
  await tapRadio(page, triggerLabel);
  await tapButton(page, 'Next: conditions');
}

async function addSalaryAutomation(page) {
  await startAutomation(page, 'Salary', 'On a schedule');
  await tapButton(page, 'Next: actions');
  await tapButton(page, 'Add action');
  await tapRadio(page, 'Add a transaction');
  await tapRadio(page, 'Income');
  await getField(page, 'Amount').fill('2000');
  await tapButton(page, 'Save automation');
  await expect(
    getButton(page, /Day 1 of each month at 09:00.*Add €2,000.00 to Bank/),
  ).toBeVisible();
}

test('acceptance 6: a salary missed on the 1st runs exactly once on the 2nd', async ({ page }) => {
  await addSalaryAutomation(page);
  await page.goto('about:blank');

  await openApp(page, { path: 'runs', now: '2027-04-02T08:00:00+02:00' });

  await expect(getButton(page, 'Salary, Succeeded: Added €2,000.00 to Bank')).toHaveCount(1);
  await page.reload();
  await openTab(page, 'Finance', 'Transactions');
  await expect(getButton(page, /^Salary.*\+€2,000.00/)).toHaveCount(1);
});

test('an occurrence runs when it falls due with the app open', async ({ page }) => {
  await addSalaryAutomation(page);
  await page.goto('about:blank');
  await openApp(page, { path: 'accounts', now: '2027-04-01T08:00:00+02:00' });
  await expect(getButton(page, 'Bank, €0.00')).toBeVisible();

  await page.clock.fastForward('01:01:00');

  await expect(getButton(page, 'Bank, €2,000.00')).toBeVisible();
});

test('acceptance 7: an expense of 60 notifies, and one of 20 does not', async ({ page }) => {
  await startAutomation(page, 'Big spend', 'A transaction is added');
  await tapButton(page, 'Add condition');
  await tapRadio(page, 'Amount');
  await getField(page, 'Amount').fill('50');
  await tapButton(page, 'Set value');
  await tapButton(page, 'Next: actions');
  await tapButton(page, 'Add action');
  await tapRadio(page, 'Notify me');
  await tapButton(page, 'Save automation');
  await openTab(page, 'Finance');
  const notification = page.getByRole('region', { name: 'Notification' });

  await startTransaction(page, '60');
  await tapButton(page, 'Save expense');
  await expect(notification).toContainText('Big spend');
  await tapButton(page, 'Clear');

  await startTransaction(page, '20');
  await tapButton(page, 'Save expense');
  await expect(getButton(page, 'Bank, −€80.00')).toBeVisible();
  await expect(notification).toHaveCount(0);
});
