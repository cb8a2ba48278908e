import type { Proposal } from '@/api/agentApi';
import { describeAutomation } from '@/domain/automations/describeAutomation';
import { formatCategoryPath } from '@/domain/finance/categoryTree';

import { describeAccount, describeBudget, describeTransaction } from './financeDescriptions';
import {
  describeHabit,
  describeReminder,
  describeReschedule,
  describeTask,
  describeTimer,
} from './plannerDescriptions';
import {
  DELETED_LABEL,
  type ProposalContext,
  type ProposalDescription,
} from './proposalDescription';

export function describeProposal(
  { type, fields }: Proposal,
  context: ProposalContext,
): ProposalDescription {
  const { task, tree, findName, formatDay } = context;
  switch (type) {
    case 'create_transaction':
      return describeTransaction(fields, context);
    case 'create_account':
      return describeAccount(fields, context);
    case 'create_budget':
      return describeBudget(fields, context);
    case 'create_task':
      return describeTask(fields, context);
    case 'reschedule_task':
      return describeReschedule(fields, context);
    case 'create_reminder':
      return describeReminder(fields, context);
    case 'create_habit':
      return describeHabit(fields, context);
    case 'start_timer':
      return describeTimer(fields, context);
    case 'complete_task': {
      const rows = { Task: task?.title ?? DELETED_LABEL };
      return { recordType: 'task', title: 'Complete task', rows };
    }
    case 'check_in_habit': {
      const rows = {
        Habit: findName(fields.habitId) ?? DELETED_LABEL,
        Date: formatDay(fields.date),
      };
      return { recordType: 'habit_check', title: 'Check in', rows };
    }
    case 'create_note': {
      const rows = { Title: fields.title, Text: fields.body };
      return { recordType: 'note', title: 'New note', rows };
    }
    case 'append_diary_entry': {
      const rows = { Date: formatDay(fields.date), Text: fields.text };
      return { recordType: 'diary_entry', title: 'Add to diary', rows };
    }
    case 'create_project': {
      const { name, targetDate } = fields;
      const rows = { Name: name, 'Target date': targetDate ? formatDay(targetDate) : 'No date' };
      return { recordType: 'project', title: 'New project', rows };
    }
    case 'create_automation': {
      const { whenText, thenText } = describeAutomation(fields, context);
      const transaction = fields.actions.find((action) => action.type === 'create_transaction');
      const rows = {
        Name: fields.name,
        When: whenText,
        Then: thenText,
        Category: transaction?.categoryId ? formatCategoryPath(tree, transaction.categoryId) : null,
        Note: transaction?.note ?? null,
      };
      return { recordType: 'automation', title: 'New automation', rows };
    }
  }
}
