import { useNavigation } from '@react-navigation/native';

import type { Proposal } from '@/api/agentApi';
import { resolveTaskSchedule } from '@/domain/agent/resolveTaskSchedule';
import type { MessageWithProposal } from '@/services/agent/messages';

import type { ProposalContext } from './proposalDescription';
import type { ProposalEditParams } from './ProposalEditScope';

/** Returns a function that opens a proposal's form, prefilled with its fields. */
export function useOpenProposalForm() {
  const { navigate } = useNavigation();
  return (message: MessageWithProposal, { task, today }: ProposalContext): void => {
    const { type, fields } = message.proposal;
    const editParams: ProposalEditParams = { proposalMessageId: message.id };
    switch (type) {
      case 'create_transaction':
        return navigate('TransactionEdit', { ...editParams, initialValues: fields });
      case 'create_account':
        return navigate('AccountEdit', { ...editParams, initialValues: fields });
      case 'create_budget':
        return navigate('BudgetEdit', { ...editParams, initialValues: fields });
      case 'create_task':
        return navigate('TaskEdit', { ...editParams, initialValues: fields });
      case 'complete_task':
        return navigate('TaskEdit', { ...editParams, taskId: fields.taskId });
      case 'reschedule_task': {
        const initialValues = task ? resolveTaskSchedule(task, fields, today) : undefined;
        return navigate('TaskEdit', { ...editParams, taskId: fields.taskId, initialValues });
      }
      case 'create_reminder':
        return navigate('ReminderEdit', { ...editParams, initialValues: fields });
      case 'create_note':
        return navigate('NoteEdit', { ...editParams, initialValues: fields });
      case 'create_habit':
        return navigate('HabitEdit', { ...editParams, initialValues: fields });
      case 'check_in_habit':
        return navigate('HabitDetail', { ...editParams, habitId: fields.habitId });
      case 'create_project':
        return navigate('ProjectEdit', { ...editParams, initialValues: fields });
      case 'create_automation':
        return navigate('AutomationEdit', { ...editParams, initialValues: fields });
      case 'append_diary_entry':
        return navigate('Diary', { ...editParams, date: fields.date, appendedText: fields.text });
      case 'start_timer':
        return navigate('Timers', { ...editParams, initialValues: fields });
    }
  };
}

/** Returns a function that opens the record that a confirmed proposal created or changed. */
export function useOpenProposalRecord() {
  const { navigate } = useNavigation();
  return ({ type, fields }: Proposal, recordId: string): void => {
    switch (type) {
      case 'create_transaction':
        return navigate('TransactionEdit', { transactionId: recordId });
      case 'create_account':
        return navigate('AccountDetail', { accountId: recordId });
      case 'create_budget':
        return navigate('BudgetDetail', { budgetId: recordId });
      case 'create_task':
      case 'complete_task':
      case 'reschedule_task':
        return navigate('TaskEdit', { taskId: recordId });
      case 'create_reminder':
        return navigate('ReminderEdit', { reminderId: recordId });
      case 'create_note':
        return navigate('NoteEdit', { noteId: recordId });
      case 'create_habit':
      case 'check_in_habit':
        return navigate('HabitDetail', { habitId: recordId });
      case 'create_project':
        return navigate('ProjectDetail', { projectId: recordId });
      case 'create_automation':
        return navigate('AutomationEdit', { automationId: recordId });
      case 'append_diary_entry':
        return navigate('Diary', { date: fields.date });
      case 'start_timer':
        return navigate('Timers');
    }
  };
}
