import { addAccount, startTransaction } from './accountsSetup';
import { expect, getVisibleText, openApp, tapButton, test } from './support/app';

test('acceptance 10: deleting an account with transactions is blocked and offers Archive', async ({
  page,
}) => {
  await openApp(page, { path: 'accounts' });
  await addAccount(page, 'Bank');
  await startTransaction(page, '5');
  await tapButton(page, 'Save expense');

  for (const name of ['Bank, −€5.00', 'More actions', 'Delete account'])
    await tapButton(page, name);

  await expect(getVisibleText(page, '“Bank” can’t be deleted')).toBeVisible();
  await tapButton(page, 'Archive');
  await expect(getVisibleText(page, 'This account is archived')).toBeVisible();
});
