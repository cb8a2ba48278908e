import { NAME_INTRODUCER } from '../text/commonWords.js';
import type { Message } from '../text/message.js';
import { definePattern, defineWords } from '../text/pattern.js';

const LEADING_FILLER = definePattern(
  `^ (${NAME_INTRODUCER}|${defineWords('to, for, for me, about, of, on, that, and, as, a, an, the, my, me, saying, it, this, is, please')})`,
);
const TRAILING_FILLER = definePattern(
  `${defineWords('to, for, at, of, by, and, as, a, an, the, my, is, with, from, that, it is, due')} (?= MASK) $`,
);
const PLACEHOLDER = definePattern('^ (do? (something|this|that|it)|again|set|made|set up) $');

export function capitalizeText(text: string): string {
  // A word such as "iPhone" keeps its case.
  return /^\p{Ll}\p{Lu}/u.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function stripQuotes(text: string): string {
  return text.replace(/^["“'‘]([^"“”]*)["”'’]$/, '$1').trim();
}

/** Returns what remains of `message` as typed, without the words that joined it to the request. */
export function extractTitle(message: Message): string | undefined {
  message.consumeAll(LEADING_FILLER);
  message.consumeAll(TRAILING_FILLER);
  message.consume(PLACEHOLDER);
  const title = stripQuotes(message.getRemainingText().replace(/[.!?]+$/, ''));
  message.mask({ start: 0, end: message.words.length });
  return /[^\p{P}\s]/u.test(title) ? capitalizeText(title) : undefined;
}

/** Returns the text after the match of `pattern`, exactly as typed. */
export function readTextAfter(message: Message, pattern: RegExp): string | undefined {
  const match = message.find(pattern);
  const text = match && message.getTypedTextAfter(match).replace(/^([\s,.:;?!]|[–—-]+\s)+/, '');
  return stripQuotes(text ?? '') || undefined;
}
