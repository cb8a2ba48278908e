import { listDates } from '@/domain/time/localTime';

import { addAccount, startTransaction } from './accountsSetup';
import { signIn } from './support/account';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openApp,
  openTab,
  resumeAppAt,
  selectTime,
  tapButton,
  tapRadio,
  test,
} from './support/app';

const MISSED_HABIT_DATES = ['2027-03-09', '2027-03-24'];
const TRAVEL_DATE = '2027-03-30';

// The test changes the zone itself, which Chromium refuses while Playwright overrides it.
test.use({ timezoneId: '' });

async function createZoneSetter(page) {
  const session = await page.context().newCDPSession(page);
  return (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
}

async function tapButtons(page, ...names) {
  for (const name of names) await tapButton(page, name);
}

async function createCategoryInPicker(page, name) {
  await getField(page, 'Find or create a category').fill(name);
  await tapButton(page, `Create “${name}”`);
}

async function setUpPlanner(page) {
  await tapButton(page, /^Add your first task/);
  await getField(page, 'Title').fill('Plan week');
  await tapButton(page, /^Time/);
  await selectTime(page, '18:00');
  await tapButton(page, /^Repeat/);
  await tapRadio(page, /^Weekly/);
  await tapButtons(page, 'Save task', /^Start a habit/);
  await getField(page, 'Name').fill('Read');
  await tapButton(page, 'Save habit');
}

async function setUpFinance(page) {
  await openTab(page, 'Finance');
  await addAccount(page, 'Bank', { balance: '500' });
  await openTab(page, 'Budgets');
  await tapButton(page, 'Add budget');
  await getField(page, 'Amount').fill('200');
  await tapButton(page, /^Category/);
  await createCategoryInPicker(page, 'Food');
  await tapButton(page, 'Save budget');
  await openTab(page, 'Accounts');
  await startTransaction(page, '30');
  await tapButton(page, 'All categories');
  await createCategoryInPicker(page, 'Snacks');
  await tapButton(page, 'Save expense');
}

async function setUpAutomations(page) {
  await openTab(page, 'Automation', 'Templates');
  await tapButton(page, /^Monthly salary/);
  await openTab(page, 'Actions');
  await getField(page, 'Amount').fill('2,000');
  await tapButtons(page, 'Save automation', /^Missed habit follow-up/);
  await openTab(page, 'Actions');
  await tapButton(page, 'Save automation');
  await openTab(page, 'Productivity');
}

async function completeDay(page, date) {
  await resumeAppAt(page, `${date}T14:00:00Z`);
  const dayLabel = new Date(date).toLocaleDateString('en-IE', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await expect(getVisibleText(page, new RegExp(`day, ${dayLabel}$`))).toBeVisible();
  if (!MISSED_HABIT_DATES.includes(date)) {
    await tapButton(page, 'Check in Read');
    await expect(getButton(page, 'Habits: 1 of 1 done today')).toBeVisible();
  }
  const isMonday = new Date(date).getUTCDay() === 1;
  if (!isMonday) return;
  await page.getByRole('checkbox', { name: 'Complete Plan week' }).tap();
  await expect(page.getByRole('status')).toContainText('“Plan week” done');
  await tapButton(page, 'Quick add');
  await tapRadio(page, 'Transaction');
  await getField(page, 'Amount').fill('40');
  await tapButton(page, 'Category');
  await page.getByRole('radio', { name: 'Food' }).first().tap();
  await tapButton(page, 'Add expense');
  await expect(page.getByRole('status')).toContainText('Transaction added');
}

async function expectMonthResult(page) {
  await openTab(page, 'Productivity', 'Habits');
  await expect(getButton(page, 'Read, 8-day streak')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(getButton(page, /^Plan week Mon 5 Apr, 18:00/)).toHaveCount(1);
  await expect(getButton(page, /^Get back to Read/)).toHaveCount(MISSED_HABIT_DATES.length);
  await expect(getButton(page, /^From the tablet/)).toHaveCount(1);
  await openTab(page, 'Finance', 'Accounts');
  await expect(getButton(page, 'Bank, €2,270.00')).toBeVisible();
  await openTab(page, 'Budgets');
  await tapButton(page, 'Previous month');
  await expect(getButton(page, /^Food.*€230.00 of €200.00/)).toBeVisible();
}

test('a month of use across a DST change, a time zone and two offline devices', async ({
  page,
  context,
  browser,
}) => {
  test.setTimeout(600_000);
  const setZone = await createZoneSetter(page);
  await setZone('Europe/Berlin');
  await openApp(page, { seed: null, now: '2027-03-01T10:00:00+01:00' });
  await tapButton(page, 'Sign in');
  const user = await signIn(page);

  const tabletContext = await browser.newContext({ timezoneId: 'Europe/Berlin' });
  const tablet = await tabletContext.newPage();
  await openApp(tablet, { seed: null, now: '2027-03-01T10:00:00+01:00' });
  await tapButton(tablet, 'Sign in');
  await signIn(tablet, user);
  await Promise.all([context.setOffline(true), tabletContext.setOffline(true)]);
  await tapButton(tablet, 'Quick add');
  await getField(tablet, 'Title').fill('From the tablet');
  await tapButton(tablet, 'Add task');

  await setUpPlanner(page);
  await setUpFinance(page);
  await setUpAutomations(page);
  for (const date of listDates({ from: '2027-03-01', to: '2027-04-02' })) {
    if (date === TRAVEL_DATE) await setZone('America/New_York');
    await completeDay(page, date);
  }
  await openTab(page, 'Finance', 'Categories');
  await tapButtons(page, 'Actions for Snacks', 'Merge into…');
  await page.getByRole('radio', { name: 'Food' }).first().tap();
  await tapButton(page, 'Merge into Food');

  await context.setOffline(false);
  await tapButtons(page, 'Settings', /^Account and sync/);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  await tabletContext.setOffline(false);
  await resumeAppAt(tablet, '2027-04-01T15:00:00Z');
  await expectMonthResult(tablet);
  await tapButtons(page, 'Sync now', 'Back', 'Back');
  await expectMonthResult(page);
  await tabletContext.close();
});
