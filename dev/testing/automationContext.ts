import { listRecords } from '@/database/readRecords';
import { listRuns } from '@/database/repositories/automationRepository';
import type { AutomationInput } from '@/domain/automations/automationInput';
import type { LocalDateTime } from '@/domain/time/localTime';
import { createAutomation } from '@/services/automations/automations';
import { runCatchUp } from '@/services/automations/catchUp';
import { runEventAutomations } from '@/services/automations/runner';

import { createTestLedger } from './testLedger';

/** A ledger with one automation. By default it pays 15.00 from Bank on day 1 at 09:00. */
export async function createAutomationContext({
  now,
  ...input
}: Partial<AutomationInput> & { now?: LocalDateTime } = {}) {
  const ledger = await createTestLedger({ now, expense: ['Food', 'Food/Groceries', 'Home'] });
  const { adapters, db, account } = ledger;
  adapters.notifier.setPermission('granted');
  ledger.eventBus.subscribe((event) => runEventAutomations(ledger, event));
  const automation = await ledger.execute(createAutomation, {
    name: 'Rule',
    trigger: { type: 'schedule', frequency: 'monthly', dayOfMonth: 1, time: '09:00' },
    actions: [
      {
        type: 'create_transaction',
        transactionType: 'expense',
        amountMinor: 1500,
        accountId: account.id,
      },
    ],
    ...input,
  });

  return {
    ...ledger,
    automation,
    runCatchUpAt(localNow: LocalDateTime) {
      adapters.clock.setLocalTime(localNow);
      adapters.notifier.deliverDueNotifications(adapters.clock.getNow());
      return runCatchUp(ledger);
    },
    listRuns: () => listRuns(db, {}),
    listTransactionTimes: async () =>
      (await listRecords(db, 'transaction')).map(({ occurredAt }) => occurredAt).sort(),
  };
}
