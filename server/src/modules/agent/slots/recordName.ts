import { MAX_SUGGESTION_COUNT } from '../schemas/draftSchema.js';
import type { AgentContext } from '../schemas/messageSchemas.js';
import { isStopWord } from '../text/commonWords.js';
import type { Message, Span } from '../text/message.js';
import { MASK } from '../text/pattern.js';
import { getStem, isTypo } from '../text/spelling.js';
import { tokenizeText } from '../text/tokenize.js';

export type NamedRecord = { id: string; name: string };
/** `ids` holds every record that matches the span equally well. */
export type Mention = Span & { ids: string[]; isFullName: boolean };
type Term = { word: string; stem: string; index: number };
type Similarity = { term: Term; nameIndex: number; weight: number };

const WEIGHTS = { exact: 1, inflection: 0.95, typo: 0.8 };
const NAME_CONNECTORS = new Set(['of', 'and', 'the', 'a', 'my', 'for']);

export function listTaskNames({ openTasks }: AgentContext): NamedRecord[] {
  return openTasks.map(({ id, title }) => ({ id, name: title }));
}

/** Returns the unconsumed words that carry meaning. */
export function listTerms({ words }: Message): Term[] {
  return words.flatMap((word, index) =>
    word === MASK || isStopWord(word) ? [] : { word, stem: getStem(word), index },
  );
}

function getWeight({ word, stem }: Term, nameWord: string): number {
  if (word === nameWord) return WEIGHTS.exact;
  // Stemming is the costly step, and neither a stem nor a typo changes the first letter.
  if (word[0] !== nameWord[0]) return 0;
  const nameStem = getStem(nameWord);
  if (stem === nameStem) return WEIGHTS.inflection;
  return isTypo(word, nameWord) || isTypo(stem, nameStem) ? WEIGHTS.typo : 0;
}

function compareName(terms: Term[], name: string) {
  const nameWords = [...new Set(tokenizeText(name).map(({ word }) => word))].filter(
    (word) => !isStopWord(word),
  );
  const similarities: Similarity[] = [];
  for (const term of terms) {
    const nameIndex = nameWords.findIndex((nameWord) => getWeight(term, nameWord) > 0);
    if (nameIndex >= 0)
      similarities.push({ term, nameIndex, weight: getWeight(term, nameWords[nameIndex] ?? '') });
  }
  return { similarities, wordCount: nameWords.length };
}

/** More matched words score higher, and a full name beats part of a longer one. */
function scoreMatch(similarities: Similarity[], wordCount: number) {
  const weights = new Map(similarities.map(({ nameIndex, weight }) => [nameIndex, weight]));
  const isFullName = weights.size === wordCount;
  return {
    isFullName,
    score: [...weights.values()].reduce((sum, weight) => sum + weight, isFullName ? 0.5 : 0),
  };
}

/** Splits `similarities` into runs that follow the word order of the name without a gap. */
function splitRuns(similarities: Similarity[], { words }: Message): Similarity[][] {
  const runs: Similarity[][] = [];
  for (const similarity of similarities) {
    const previous = runs.at(-1)?.at(-1);
    const gap = words.slice((previous?.term.index ?? 0) + 1, similarity.term.index);
    const continuesRun =
      previous &&
      similarity.nameIndex > previous.nameIndex &&
      gap.every((word) => NAME_CONNECTORS.has(word));
    if (continuesRun) runs.at(-1)?.push(similarity);
    else runs.push([similarity]);
  }
  return runs;
}

/** Finds the spans that name a record in full or in part, in message order. */
export function listMentions(message: Message, records: NamedRecord[]): Mention[] {
  const terms = listTerms(message);
  if (terms.length === 0) return [];
  const matches = records.flatMap(({ id, name }) => {
    const { similarities, wordCount } = compareName(terms, name);
    return splitRuns(similarities, message).map((run) => {
      const indexes = run.map(({ term }) => term.index);
      return {
        id,
        start: Math.min(...indexes),
        end: Math.max(...indexes) + 1,
        ...scoreMatch(run, wordCount),
      };
    });
  });
  const mentions: (Mention & { score: number })[] = [];
  for (const { id, ...match } of matches.sort((left, right) => right.score - left.score)) {
    const overlap = mentions.find(({ start, end }) => start < match.end && match.start < end);
    if (!overlap) mentions.push({ ...match, ids: [id] });
    else if (overlap.score === match.score && overlap.ids.length < MAX_SUGGESTION_COUNT)
      overlap.ids.push(id);
  }
  return mentions.sort((left, right) => left.start - right.start);
}

/** Returns the only id, or null when there are none or several. */
export function getUniqueId(ids: string[]): string | null {
  return ids.length === 1 ? (ids[0] ?? null) : null;
}

/**
 * Compares all that remains of `message` with each name, in any word order. A match is confident
 * when it covers the whole name or the whole remainder. Only a confident match is consumed.
 */
export function extractRecord(message: Message, records: NamedRecord[]) {
  const terms = listTerms(message);
  const matches = (terms.length === 0 ? [] : records)
    .flatMap(({ id, name }) => {
      const { similarities, wordCount } = compareName(terms, name);
      return similarities.length === 0
        ? []
        : { id, similarities, ...scoreMatch(similarities, wordCount) };
    })
    .sort((left, right) => right.score - left.score);
  const [best] = matches;
  const candidateIds = matches
    .filter(({ score }) => score === best?.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id }) => id);
  const isConfident =
    best !== undefined && (best.isFullName || best.similarities.length === terms.length);
  if (isConfident)
    best.similarities.forEach(({ term }) =>
      message.mask({ start: term.index, end: term.index + 1 }),
    );
  return {
    id: isConfident ? getUniqueId(candidateIds) : undefined,
    candidateIds: best && candidateIds,
    isConfident,
  };
}
