import type { Slots } from '../schemas/draftSchema.js';
import type { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';

const PRIORITIES: Record<string, Slots['priority']> = {
  no: 0,
  low: 1,
  medium: 2,
  normal: 2,
  high: 3,
  top: 3,
};
const LEVEL = Object.keys(PRIORITIES).join('|');
const PRIORITY = definePattern(
  `(with|as|it is)? (?<leadingLevel> ${LEVEL}) (priority|prio)`,
  `with? (priority|prio) (to|is)? (?<trailingLevel> ${LEVEL})`,
  '(it is)? (?<negation> not)? very? (urgent|urgently|asap|important $|^ important)',
);

export function extractPriority(message: Message): Slots['priority'] {
  const groups = message.consume(PRIORITY)?.groups;
  return (
    groups &&
    PRIORITIES[groups.leadingLevel ?? groups.trailingLevel ?? (groups.negation ? 'low' : 'high')]
  );
}
