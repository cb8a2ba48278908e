import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import type { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import { getUniqueId, listMentions } from './recordName.js';

const PREPOSITION = '(to|in|into|for|under) (the|my)?';
const PROJECT_CUE = definePattern(`${PREPOSITION}|project`);
const LEAD_IN = definePattern(`(${PREPOSITION} project?|project) $`);
const UNKNOWN_PROJECT = definePattern(
  '(in|into|under|to) (the|my) WORD{1,2} project',
  '(in|into|under|to) project WORD{1,2} $',
);

/** Part of a name counts only beside the word "project". */
export function extractProject(message: Message, { projects }: AgentContext): Slots {
  if (!message.has(PROJECT_CUE)) return {};
  for (const { start, end, ids, isFullName } of listMentions(message, projects)) {
    const leadIn = message.slice(0, start).find(LEAD_IN);
    const hasTrailingNoun = message.words[end] === 'project';
    if (!(hasTrailingNoun || (leadIn && (isFullName || leadIn.phrase.endsWith('project')))))
      continue;
    message.mask({ start: leadIn?.start ?? start, end: hasTrailingNoun ? end + 1 : end });
    return { projectId: getUniqueId(ids), candidateIds: ids };
  }
  return message.consume(UNKNOWN_PROJECT) ? { projectId: null } : {};
}
