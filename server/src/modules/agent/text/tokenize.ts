import { mergeNumberWords } from './numberWords.js';
import { expandWord } from './spelling.js';

/** `word` is normalized. The offsets locate what was typed, and `endOffset` is exclusive. */
export type Token = { word: string; startOffset: number; endOffset: number };

const CURRENCY_WORDS: Record<string, string> = {
  $: 'dollars',
  '€': 'euros',
  '£': 'gbp',
  '¥': 'yen',
  '₹': 'inr',
  '₽': 'rub',
  '₩': 'krw',
  '₺': 'lira',
  '₴': 'uah',
  '₪': 'ils',
  '₦': 'ngn',
  '₫': 'vnd',
  '฿': 'thb',
  '₱': 'php',
  '¢': 'cents',
};

const NUMERAL = /(?:(?<![\p{L}.])\.)?\d+(?:[.,:/'’]\d+)*/u;
const TOKEN_FORMS = [
  /\d{4}-\d\d-\d\d/,
  /\d+(?:st|nd|rd|th)\b/,
  new RegExp(`(?:(?<!\\d ?)\\p{Sc} |\\p{Sc})?${NUMERAL.source}`, 'u'),
  /\p{Sc}/u,
  /[ap]\.m\b\.?/,
  /to-dos?\b/,
  /(?<=\d)[hm](?=\d)/,
  /\p{L}[\p{L}\p{M}\d]*(?:['’]\p{L}+)*/u,
];
const TOKEN = new RegExp(TOKEN_FORMS.map(({ source }) => source).join('|'), 'giu');

function normalizeToken(text: string): string[] {
  if (/^[a-z\d]+$/.test(text)) return expandWord(text);
  if (/^\p{Sc}/u.test(text)) {
    // "$5" becomes "5 dollars", so that a currency always follows its number.
    const symbol = text.charAt(0);
    return [text.slice(1).replace(/[ '’]/g, ''), CURRENCY_WORDS[symbol] ?? symbol].filter(Boolean);
  }
  if (/^[\d.]/.test(text)) return [text.replace(/['’]/g, '')];
  const word = text.normalize('NFD').replace(/[\p{M}'’.-]/gu, '');
  const words = expandWord(word);
  const isPossessive = words.length === 1 && /['’]s$/.test(text) && word !== 'lets';
  return isPossessive ? [word.slice(0, -1)] : words;
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let endOffset = 0;
  for (const typed of text.match(TOKEN) ?? []) {
    const startOffset = text.indexOf(typed, endOffset);
    endOffset = startOffset + typed.length;
    for (const word of normalizeToken(typed.toLowerCase())) {
      tokens.push({ word, startOffset, endOffset });
    }
  }
  return mergeNumberWords(tokens);
}
