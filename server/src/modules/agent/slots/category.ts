import type { Slots } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { Message } from '../text/message.js';
import { definePattern } from '../text/pattern.js';
import { getStem } from '../text/spelling.js';
import { CATEGORY_HINTS } from './categoryHints.js';
import {
  getUniqueId,
  listMentions,
  listTerms,
  type Mention,
  type NamedRecord,
} from './recordName.js';

const CATEGORY_WORDS_BY_STEM = new Map(
  CATEGORY_HINTS.flatMap(({ categoryWords, messageWords }) =>
    messageWords.split(/\s+/).map((word) => [getStem(word), categoryWords] as const),
  ),
);
const LABEL_LEAD_IN = definePattern(
  '(file it? under|under|as|(in|to) the?|category (is|to)?) category? $',
);
/** Too common to identify a category such as "Going out" alone. */
const GENERIC_WORD = definePattern('go|going|out|other|spending|expenses|money');
const CATEGORY_NOUN = definePattern('category');

export function listExpenseCategories({ categories }: AgentContext): NamedRecord[] {
  return categories.filter(({ kind }) => kind === 'expense');
}

function findHintedCategory(message: Message, categories: NamedRecord[]): Mention | undefined {
  const term = listTerms(message).find(({ stem }) => CATEGORY_WORDS_BY_STEM.has(stem));
  if (!term) return undefined;
  const [mention] = listMentions(
    Message.parse(CATEGORY_WORDS_BY_STEM.get(term.stem)?.replaceAll(' ', ' or ') ?? ''),
    categories,
  );
  return mention && { start: term.index, end: term.index + 1, ids: mention.ids, isFullName: false };
}

/** Prefers a label ("under Travel"), then the earlier of a full name and a hint: "taxi home" is a taxi. */
export function findCategory(
  message: Message,
  categories: NamedRecord[],
): (Mention & { isLabel?: boolean }) | undefined {
  const mentions = listMentions(message, categories).filter(({ isFullName }) => isFullName);
  for (const mention of mentions) {
    const leadIn = message.slice(0, mention.start).find(LABEL_LEAD_IN);
    if (leadIn) return { ...mention, start: leadIn.start, isLabel: true };
  }
  const [named] = mentions;
  return findHintedCategory(message.slice(0, named?.start), categories) ?? named;
}

/** For a message whose subject is a category, where part of a name is enough. */
export function extractCategory(message: Message, categories: NamedRecord[]): Slots {
  const mention =
    findCategory(message, categories) ??
    listMentions(message, categories).find(
      ({ start, end }) => !message.slice(start, end).has(GENERIC_WORD),
    );
  if (!mention) return {};
  message.mask(mention);
  message.consume(CATEGORY_NOUN);
  return { categoryId: getUniqueId(mention.ids), candidateIds: mention.ids };
}
