import { z } from 'zod';

import type { AgentQuery, AgentResponse, ProposalType } from '@/api/agentApi';
import type { AgentMessageFields } from '@/database/repositories/agentRepository';
import { automationInputSchema } from '@/domain/automations/automationInput';
import { accountFieldsSchema } from '@/domain/finance/account';
import { budgetFieldsSchema } from '@/domain/finance/budget';
import { transactionFieldsSchema } from '@/domain/finance/transaction';
import { diaryEntryFieldsSchema } from '@/domain/planner/diaryEntry';
import { habitFieldsSchema } from '@/domain/planner/habit';
import { noteFieldsSchema } from '@/domain/planner/note';
import { projectFieldsSchema } from '@/domain/planner/project';
import { reminderFieldsSchema } from '@/domain/planner/reminder';
import { taskFieldsSchema } from '@/domain/planner/task';
import { timerStartSchema } from '@/domain/planner/timerSession';
import { localDateSchema, localTimeSchema } from '@/domain/records/fieldSchemas';

const PROPOSAL_SCHEMAS: Record<ProposalType, z.ZodType> = {
  create_transaction: transactionFieldsSchema,
  create_task: taskFieldsSchema,
  create_reminder: reminderFieldsSchema,
  create_note: noteFieldsSchema,
  create_habit: habitFieldsSchema,
  create_project: projectFieldsSchema,
  create_account: accountFieldsSchema,
  create_budget: budgetFieldsSchema,
  create_automation: automationInputSchema,
  append_diary_entry: diaryEntryFieldsSchema,
  start_timer: timerStartSchema,
  complete_task: z.object({ taskId: z.string() }),
  reschedule_task: z.object({
    taskId: z.string(),
    date: localDateSchema.nullable(),
    time: localTimeSchema.nullable(),
  }),
  check_in_habit: z.object({ habitId: z.string(), date: localDateSchema }),
};

const QUERY_TYPES: Record<AgentQuery['type'], true> = {
  balance: true,
  spending: true,
  budget: true,
  agenda: true,
  streak: true,
};

const UNKNOWN_TYPE_REPLY: AgentMessageFields = {
  role: 'agent',
  text: 'That needs a newer version of Tessera. Update the app and ask again.',
};

/** An invalid proposal, or a type from a newer server, becomes a reply that gives the reason. */
export function toMessageFields(response: AgentResponse): AgentMessageFields {
  if ('query' in response) {
    const { reply, query } = response;
    return query.type in QUERY_TYPES ? { role: 'agent', text: reply, query } : UNKNOWN_TYPE_REPLY;
  }
  if (!('proposal' in response)) {
    const { reply, draft, suggestions } = response;
    return { role: 'agent', text: reply, draft, suggestions };
  }

  const { proposal, draft } = response;
  if (!(proposal.type in PROPOSAL_SCHEMAS)) return UNKNOWN_TYPE_REPLY;
  const issue = PROPOSAL_SCHEMAS[proposal.type].safeParse(proposal.fields).error?.issues[0];
  if (issue) return { role: 'agent', text: `I can’t save that as it is. ${issue.message}.` };
  return { role: 'agent', text: '', proposal, proposalStatus: 'pending', draft };
}
