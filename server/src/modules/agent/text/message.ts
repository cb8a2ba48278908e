import { MASK } from './pattern.js';
import { correctKeyword } from './spelling.js';
import { tokenizeText, type Token } from './tokenize.js';

/** A range of token indexes. `end` is exclusive. */
export type Span = { start: number; end: number };
export type Groups = Record<string, string | undefined>;
type Match = Span & { phrase: string; groups: Groups };

function countWords(text: string): number {
  return text.split(' ').length - 1;
}

/** The tokens of one message. Each extractor masks what it consumed, so no token is read twice. */
export class Message {
  private constructor(
    readonly source: string,
    private readonly tokens: Token[],
    /** One normalized word, or MASK, per token. */
    readonly words: string[],
  ) {}

  static parse(source: string): Message {
    const tokens = tokenizeText(source);
    return new Message(
      source,
      tokens,
      tokens.map(({ word }) => correctKeyword(word)),
    );
  }

  clone(): Message {
    return new Message(this.source, this.tokens, [...this.words]);
  }

  /** Returns a copy in which every token outside the span is masked. */
  slice(start: number, end = this.words.length): Message {
    const words = this.words.map((word, index) => (index >= start && index < end ? word : MASK));
    return new Message(this.source, this.tokens, words);
  }

  has(pattern: RegExp): boolean {
    return pattern.test(`${this.words.join(' ')} `);
  }

  find(pattern: RegExp): Match | undefined {
    const match = pattern.exec(`${this.words.join(' ')} `);
    if (!match) return undefined;
    const start = countWords(match.input.slice(0, match.index));
    const groups = Object.entries(match.groups ?? {}).map(([name, text]) => [name, text?.trim()]);
    return {
      start,
      end: start + countWords(match[0]),
      phrase: match[0].replaceAll(MASK, '').trim(),
      groups: Object.fromEntries(groups),
    };
  }

  /** Returns the first key of `patterns` whose pattern matches. */
  findKey<Key extends string>(patterns: Partial<Record<Key, RegExp>>): Key | undefined {
    const entries = Object.entries(patterns) as [Key, RegExp][];
    return entries.find(([, pattern]) => this.has(pattern))?.[0];
  }

  mask({ start, end }: Span): void {
    this.words.fill(MASK, start, end);
  }

  consume(pattern: RegExp): Match | undefined {
    const match = this.find(pattern);
    if (match) this.mask(match);
    return match;
  }

  consumeAll(pattern: RegExp): void {
    while (this.consume(pattern)?.phrase);
  }

  /** Returns what was typed between the token at `index` and the token before it. */
  getSeparatorBefore(index: number): string {
    return this.source.slice(
      this.tokens[index - 1]?.endOffset ?? 0,
      this.tokens[index]?.startOffset,
    );
  }

  getTypedText({ start, end }: Span): string {
    return this.source.slice(this.tokens[start]?.startOffset, this.tokens[end - 1]?.endOffset);
  }

  /** Includes masked tokens. */
  getTypedTextAfter({ end }: Span): string {
    return this.source.slice(this.tokens[end - 1]?.endOffset);
  }

  /** Returns what was typed, without the masked tokens and the punctuation that joined them. */
  getRemainingText(): string {
    const parts: string[] = [];
    let offset = 0;
    this.tokens.forEach(({ startOffset, endOffset }, index) => {
      if (this.words[index] !== MASK) return;
      parts.push(this.source.slice(offset, startOffset));
      offset = endOffset;
    });
    return [...parts, this.source.slice(offset)]
      .map((part) => part.replace(/^[\s,.:;!?/)–—-]+|[\s,:;/(#@+–—-]+$/g, ''))
      .filter(Boolean)
      .join(' ');
  }
}
