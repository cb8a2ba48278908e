import { listRecords } from '@/database/readRecords';
import { updateRecord } from '@/database/write/writeRecords';
import { toLocalDateTime } from '@/domain/time/localTime';
import { createAutomationContext } from '@dev/testing/automationContext';

import { updateAutomation } from './automations';
import { retryRun } from './runOccurrence';
import { runBackgroundWork } from '../lifecycle';
import { reconcileNotifications } from '../notifications/scheduler';
import { checkInHabit, createHabit } from '../planner/habits';

const MONTHLY = { type: 'schedule', frequency: 'monthly', time: '09:00' };
const DAILY = { ...MONTHLY, frequency: 'daily' };
const NOTIFY = { type: 'send_notification', title: 'Stretch' };

async function countIdleCatchUpRows(createdAt) {
  const context = await createAutomationContext({ now: createdAt, trigger: DAILY });
  await context.runCatchUpAt('2027-03-17T10:20');
  const execute = jest.spyOn(context.adapters.sqlExecutor, 'execute');
  await context.runCatchUpAt('2027-03-17T10:21');
  return (await Promise.all(execute.mock.results.map(({ value }) => value))).flat().length;
}

describe('runCatchUp', () => {
  it('runs each missed occurrence once, dated when it was due', async () => {
    const trigger = { ...MONTHLY, frequency: 'weekly', weekdays: [2] };
    const context = await createAutomationContext({ now: '2027-03-01T12:00', trigger });

    await context.runCatchUpAt('2027-03-25T08:00');
    await context.runCatchUpAt('2027-03-25T20:00');

    expect(await context.listTransactionTimes()).toEqual([
      '2027-03-02T09:00',
      '2027-03-09T09:00',
      '2027-03-16T09:00',
      '2027-03-23T09:00',
    ]);
  });

  it('reads no more rows for a longer run log when nothing is due', async () => {
    const shortLogRowCount = await countIdleCatchUpRows('2027-03-07T12:00');

    expect(await countIdleCatchUpRows('2027-02-07T12:00')).toBe(shortLogRowCount);
  });

  it('clamps day 31 in shorter months', async () => {
    const context = await createAutomationContext({
      now: '2027-01-20T12:00',
      trigger: { ...MONTHLY, dayOfMonth: 31 },
    });

    await context.runCatchUpAt('2027-05-01T12:00');

    expect(await context.listTransactionTimes()).toEqual([
      '2027-01-31T09:00',
      '2027-02-28T09:00',
      '2027-03-31T09:00',
      '2027-04-30T09:00',
    ]);
  });

  it('runs nothing before the due time', async () => {
    const context = await createAutomationContext();

    await context.runCatchUpAt('2027-04-01T08:59');

    expect(await context.listRuns()).toEqual([]);
  });

  it('runs once after a storage error and two concurrent catch-ups', async () => {
    const context = await createAutomationContext({ now: '2027-02-20T12:00' });
    const { sqlExecutor } = context.adapters;
    await sqlExecutor.execute(
      `create trigger fail before insert on automation_runs begin select raise(abort, 'disk full'); end`,
    );
    await expect(context.runCatchUpAt('2027-03-01T10:00')).rejects.toMatchObject({
      message: 'disk full',
    });
    await sqlExecutor.execute('drop trigger fail');

    await Promise.all([context.runCatchUpAt('2027-03-01T10:00'), runBackgroundWork(context)]);

    expect(await context.listTransactionTimes()).toEqual(['2027-03-01T09:00']);
    expect(await context.listRuns()).toMatchObject([{ status: 'success' }]);
  });

  it('does not run twice in a month after moving to a later day', async () => {
    const context = await createAutomationContext({ now: '2027-02-20T12:00' });
    await context.runCatchUpAt('2027-03-02T12:00');
    await context.execute(updateAutomation, context.automation.id, {
      trigger: { ...MONTHLY, dayOfMonth: 25 },
    });

    await context.runCatchUpAt('2027-04-30T12:00');

    expect(await context.listTransactionTimes()).toEqual(['2027-03-01T09:00', '2027-04-25T09:00']);
  });

  it('does not catch up on the time during which it was disabled', async () => {
    const context = await createAutomationContext({ now: '2027-01-20T12:00', enabled: false });
    await context.runCatchUpAt('2027-03-20T12:00');
    await context.execute(updateAutomation, context.automation.id, { enabled: true });

    await context.runCatchUpAt('2027-04-02T12:00');

    expect(await context.listTransactionTimes()).toEqual(['2027-04-01T09:00']);
  });

  it('logs a scheduled run whose conditions do not hold as skipped', async () => {
    const context = await createAutomationContext({
      conditions: [{ field: 'month', operator: 'is_not', value: 4 }],
    });

    await context.runCatchUpAt('2027-05-02T12:00');

    expect(await context.listRuns()).toMatchObject([{ status: 'success' }, { status: 'skipped' }]);
  });

  it('waits for a pull, and then uses the pulled automation', async () => {
    const context = await createAutomationContext();
    jest
      .spyOn(context.sync, 'waitForPull')
      .mockImplementation(() =>
        context.execute(updateAutomation, context.automation.id, { enabled: false }),
      );

    await context.runCatchUpAt('2027-04-02T12:00');

    expect(await context.listRuns()).toEqual([]);
  });

  it('creates one task for each ended day on which a habit was missed', async () => {
    const context = await createAutomationContext({
      trigger: { type: 'habit_missed' },
      actions: [{ type: 'create_task', title: '{habit}, missed on {weekday}' }],
    });
    const habit = await context.execute(createHabit, { name: 'Read' });
    await context.execute(checkInHabit, habit.id);

    await context.runCatchUpAt('2027-03-19T08:00');
    await context.runCatchUpAt('2027-03-19T23:00');

    expect(await listRecords(context.db, 'task')).toMatchObject([
      { title: 'Read, missed on Thursday', dueAt: '2027-03-19T00:00' },
    ]);
  });
});

describe('a failed action', () => {
  async function createFailedRun() {
    const context = await createAutomationContext();
    const actions = [{ type: 'create_note', title: 'Paid' }, ...context.automation.actions];
    await context.execute(updateAutomation, context.automation.id, { actions });
    await context.execute(updateRecord, 'account', context.account.id, { archived: true });
    await context.runCatchUpAt('2027-04-02T12:00');
    return { ...context, run: (await context.listRuns())[0] };
  }

  it('logs its reason and leaves the automation enabled', async () => {
    const { run, db } = await createFailedRun();

    expect(run).toMatchObject({ status: 'failed', message: 'The account Bank is archived' });
    expect(await listRecords(db, 'automation')).toMatchObject([{ enabled: true }]);
  });

  it('rolls back the run’s earlier actions', async () => {
    const { db } = await createFailedRun();

    expect(await listRecords(db, 'note')).toEqual([]);
  });

  it('is not due again without a retry', async () => {
    const context = await createFailedRun();
    const waitForPull = jest.spyOn(context.sync, 'waitForPull');

    await context.runCatchUpAt('2027-04-02T12:01');

    expect(waitForPull).not.toHaveBeenCalled();
  });

  it('runs once, on its original date, when retried twice', async () => {
    const context = await createFailedRun();
    await context.execute(updateRecord, 'account', context.account.id, { archived: false });

    await Promise.all([retryRun(context, context.run), retryRun(context, context.run)]);

    expect(await context.listTransactionTimes()).toEqual(['2027-04-01T09:00']);
  });
});

describe('a scheduled notification', () => {
  it('is pending in the system without a background run', async () => {
    const trigger = { type: 'schedule', frequency: 'weekly', weekdays: [5], time: '18:00' };
    const context = await createAutomationContext({
      now: '2027-03-01T12:00',
      trigger,
      actions: [NOTIFY],
    });

    await reconcileNotifications(context, { canPrompt: true });

    const [{ fireAt }] = context.adapters.notifier.listPendingNotifications();
    expect(toLocalDateTime(fireAt)).toBe('2027-03-05T18:00');
  });

  it('is not repeated by catch-up after the system has delivered it', async () => {
    const context = await createAutomationContext({ trigger: DAILY, actions: [NOTIFY] });
    const { clock, notifier } = context.adapters;
    await reconcileNotifications(context, { canPrompt: true });
    clock.setLocalTime('2027-03-18T12:00');
    notifier.deliverDueNotifications(clock.getNow());
    await reconcileNotifications(context, { canPrompt: true });

    await context.runCatchUpAt('2027-03-18T12:00');

    expect(notifier.deliveredNotifications).toHaveLength(1);
  });

  it('collapses missed occurrences that this device did not schedule', async () => {
    const context = await createAutomationContext({ trigger: DAILY, actions: [NOTIFY] });

    await context.runCatchUpAt('2027-03-20T12:00');

    expect(context.adapters.notifier.deliveredNotifications).toMatchObject([
      { title: 'Stretch', body: 'And 2 more while you were away' },
    ]);
  });
});
