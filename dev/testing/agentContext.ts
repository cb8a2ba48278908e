import type {
  AgentRequest,
  AgentResponse,
  Proposal,
  ProposalFields,
  ProposalType,
} from '@/api/agentApi';
import { EPOCH } from '@/domain/time/localTime';
import { addUserMessage, listMessages } from '@/services/agent/messages';
import { requestReply } from '@/services/agent/requestReply';
import { createCategory } from '@/services/finance/categories';
import { createHabit } from '@/services/planner/habits';

import { createTestContext, type TestContext } from './testContext';
import { createFakeApi } from '../fakes/fakeApi';

const TODAY = '2027-03-17';

export async function seedAgentRecords({ execute, seedRecord }: TestContext) {
  return {
    cash: await seedRecord('account', { name: 'Cash', type: 'cash', currency: 'EUR' }),
    bank: await seedRecord('account', {
      name: 'Bank',
      currency: 'EUR',
      openingBalanceMinor: 50_000,
    }),
    food: await execute(createCategory, { name: 'Food', kind: 'expense' }),
    project: await seedRecord('project', { name: 'Website launch' }),
    task: await seedRecord('task', { title: 'Tax forms', dueAt: '2027-03-18T14:00' }),
    habit: await execute(createHabit, { name: 'Morning run', startDate: TODAY }),
  };
}

type AgentRecords = Awaited<ReturnType<typeof seedAgentRecords>>;
type FieldsByType = { [Type in ProposalType]: ProposalFields<Type> };

function buildExampleFields({ cash, food, project, task, habit }: AgentRecords): FieldsByType {
  const lunch = {
    amountMinor: 1200,
    accountId: cash.id,
    toAccountId: null,
    categoryId: food.id,
    note: 'Lunch',
  };
  return {
    create_transaction: { type: 'expense', ...lunch, occurredAt: `${TODAY}T10:20` },
    create_task: {
      title: 'Pay rent',
      dueAt: '2027-04-01T00:00',
      isAllDay: true,
      priority: 3,
      projectId: project.id,
      repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=1',
    },
    create_reminder: { title: 'Call Mum', fireAt: '2027-03-18T18:00', repeatRule: null },
    create_note: { title: 'Bike lock', body: 'The code is 4417' },
    create_habit: {
      name: 'Read',
      weekdays: [1, 2, 3, 4, 5],
      targetPerDay: 1,
      reminderTime: '21:00',
      startDate: TODAY,
    },
    create_project: { name: 'Garden', targetDate: '2027-06-01' },
    create_account: { name: 'Holiday', type: 'savings', currency: 'EUR', openingBalanceMinor: 900 },
    create_budget: {
      categoryId: food.id,
      amountMinor: 30_000,
      currency: 'EUR',
      period: 'monthly',
      startDate: '2027-03-01',
    },
    create_automation: {
      name: 'Canteen',
      trigger: { type: 'task_completed' },
      conditions: [{ field: 'projectId', operator: 'is', value: project.id }],
      actions: [{ type: 'create_transaction', transactionType: 'expense', ...lunch }],
    },
    append_diary_entry: { date: TODAY, text: 'Ran along the canal' },
    start_timer: { mode: 'countdown', durationSec: 1200, taskId: task.id },
    complete_task: { taskId: task.id },
    reschedule_task: { taskId: task.id, date: '2027-03-19', time: null },
    check_in_habit: { habitId: habit.id, date: TODAY },
  };
}

/** Sends `text` as the user, and returns the agent's stored message. */
export async function sendAgentMessage(context: TestContext, text: string) {
  await context.execute(addUserMessage, text);
  await requestReply(context);
  const [message] = await listMessages(context.db, 1);
  return message;
}

/** A signed-in test context with a few records, whose agent responses a test can script. */
export async function createAgentContext() {
  const api = createFakeApi();
  const { sendMessage } = api.agent;
  const requests: AgentRequest[] = [];
  const queuedResponses: AgentResponse[] = [];
  api.agent.sendMessage = async (accessToken, request) => {
    requests.push(request);
    return queuedResponses.shift() ?? sendMessage(accessToken, request);
  };
  const context = await createTestContext({ api, isSignedIn: true });
  const records = await seedAgentRecords(context);

  function receiveResponse(response: AgentResponse) {
    queuedResponses.push(response);
    return sendAgentMessage(context, 'A request');
  }

  function receiveProposal(type: ProposalType, { fields = {}, isCorrection = false } = {}) {
    const allFields = { ...buildExampleFields(records)[type], ...fields };
    const proposal = { type, fields: allFields, expiresAt: EPOCH } as Proposal;
    return receiveResponse({ proposal, draft: { intent: type }, isCorrection });
  }

  return { ...context, ...records, requests, receiveResponse, receiveProposal };
}
