import { useToday } from '@/hooks/useClock';
import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { useCategoryTree } from '@/hooks/useFinance';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecord } from '@/hooks/useRecords';
import type { MessageWithProposal } from '@/services/agent/messages';

import type { ProposalContext } from './proposalDescription';

function getTaskId({ proposal, recordId }: MessageWithProposal): string | null {
  // Moving one occurrence of a series stores it as a separate task.
  if (proposal.type === 'reschedule_task' && recordId !== null) return recordId;
  return 'taskId' in proposal.fields ? proposal.fields.taskId : null;
}

/** Returns undefined while the records load. */
export function useProposalContext(message: MessageWithProposal): ProposalContext | undefined {
  const today = useToday();
  const formatters = useFormatters();
  const descriptionContext = useDescriptionContext();
  const tree = useCategoryTree().data;
  const task = useRecord('task', getTaskId(message)).data;
  if (!descriptionContext || !tree || task === undefined) return undefined;
  return { ...formatters, ...descriptionContext, today, tree, task };
}
