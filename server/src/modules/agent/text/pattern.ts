/** Stands for a token that an extractor has consumed. */
export const MASK = '~';

const SYMBOL_SOURCES: Record<string, string> = {
  '^': `^(?:${MASK} )*`,
  $: `(?=(?:${MASK} )*$)`,
  '(': '(?:',
  '...': '(?:\\S+ )*?',
  MASK: `(?:${MASK} )`,
  WORD: `(?:[^ ${MASK}]+ )`,
  NUMBER: '(?:[\\d.,]+ )',
  INTEGER: '(?:\\d{1,3} )',
  YEAR: '(?:20\\d\\d )',
  ORDINAL: '(?:\\d\\d?(?:st|nd|rd|th) )',
  CLOCK: '(?:\\d\\d?:\\d\\d )',
  NUMERIC_DATE: '(?:(?:\\d+/\\d+|\\d+[-/.]\\d\\d?[-/.]\\d+) )',
};

const GROUP_SYNTAX = /\(\?<?[!=]|\(\?<\w+>|\{[\d,]+\}/;
const PATTERN_PART = new RegExp(`(${GROUP_SYNTAX.source})|\\.{3}|[$^(]|\\w+|\\s+`, 'g');

/** Returns the pattern source that matches any of the comma-separated `phrases`. */
export function defineWords(phrases: string): string {
  const alternatives = phrases.split(',').map((phrase) => phrase.trim());
  // Longest first, so that "set up" is preferred to "set".
  return `(${alternatives.sort((left, right) => right.length - left.length).join('|')})`;
}

/**
 * Compiles a regular expression whose atoms are whole tokens: lowercase words, or the keys of
 * SYMBOL_SOURCES. `^` and `$` skip consumed tokens, and `...` skips any tokens.
 */
export function definePattern(...alternatives: string[]): RegExp {
  const source = alternatives.join('|').replace(PATTERN_PART, (part, groupSyntax?: string) => {
    if (part.trim() === '') return '';
    return groupSyntax ?? SYMBOL_SOURCES[part] ?? `(?:${part} )`;
  });
  return new RegExp(`(?<![^ ])(?:${source})`);
}
