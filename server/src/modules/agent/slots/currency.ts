import type { AgentContext } from '../schemas/messageSchemas.js';
import type { Message } from '../text/message.js';
import { indexVariants } from '../text/spelling.js';

/** Each key lists the currencies that its words can mean, starting with the default. */
const CODES_BY_WORD = indexVariants({
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP': 'dollar dollars buck bucks',
  EUR: 'euro euros',
  'GBP EGP': 'pound pounds quid sterling',
  'JPY CNY': 'yen',
  CNY: 'yuan rmb',
  'INR PKR LKR NPR': 'rupee rupees rs',
  'CHF XOF XAF': 'franc francs',
  'MXN ARS CLP COP PHP': 'peso pesos',
  'SEK NOK DKK ISK CZK': 'kr krona kronor krone kroner crowns',
  'KWD BHD JOD IQD TND DZD RSD': 'dinar dinars',
  'AED MAD': 'dirham dirhams',
  RUB: 'ruble rubles rouble roubles',
  PLN: 'zloty zlotys',
  TRY: 'lira',
  BRL: 'reais',
  ZAR: 'rand',
  KRW: 'won',
  THB: 'baht',
  NGN: 'naira',
  'UZS KGS': 'som soum',
});
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const COMMON_CODES = new Set([...CODES_BY_WORD.values()].flatMap((codes) => codes.split(' ')));
const ENGLISH_WORD_CODES = new Set(['TRY', 'MAD', 'COP']);

/** The ISO 4217 exponents other than 2. Intl reports display digits, which can differ. */
const EXPONENTS = indexVariants({
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
});

export function getCurrencyExponent(currency: string): number {
  return Number(EXPONENTS.get(currency) ?? 2);
}

/** Reads the token at `index`. A shared word such as "dollars" prefers the user's own currency. */
export function readCurrency(
  message: Message,
  index: number,
  context: AgentContext,
): string | undefined {
  const word = message.words[index] ?? '';
  const code = word.toUpperCase();
  const codes = CODES_BY_WORD.get(word)?.split(' ');
  if (!codes && !CURRENCY_CODES.has(code)) return undefined;
  const userCodes = [context.defaultCurrency, ...context.accounts.map(({ currency }) => currency)];
  if (codes) return userCodes.find((userCode) => codes.includes(userCode)) ?? codes[0];
  // Many codes are also words ("all", "cup", "pen"), so an unusual one must be typed in capitals.
  const isCommon = COMMON_CODES.has(code) && !ENGLISH_WORD_CODES.has(code);
  const isUppercase = !/\p{Ll}/u.test(message.getTypedText({ start: index, end: index + 1 }));
  return isCommon || isUppercase || userCodes.includes(code) ? code : undefined;
}

export function extractCurrency(message: Message, context: AgentContext): string | undefined {
  const index = message.words.findLastIndex((_word, wordIndex) =>
    readCurrency(message, wordIndex, context),
  );
  const currency = readCurrency(message, index, context);
  if (currency) message.mask({ start: index, end: index + 1 });
  return currency;
}
