const COMBINING_MARKS = /[\u0300-\u036f]/g;
const QUOTED_TITLE_LENGTH = 40;

/** Folds case and accents, which SQLite does for ASCII only. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().trim();
}

export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchText));
}

/** Returns "1 task" or "2 tasks". Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

/** Returns "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns `title` in quotation marks, truncated to fit in a sentence. */
export function quoteTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= QUOTED_TITLE_LENGTH) return `“${title}”`;
  return `“${characters.slice(0, QUOTED_TITLE_LENGTH).join('').trimEnd()}…”`;
}

const EXCERPT_LENGTH = 160;
const EXCERPT_LEAD_LENGTH = 24;

/** Returns one short line of `text`, starting near the first word of `searchText` when given. */
export function getExcerpt(text: string, searchText = ''): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const [firstWord = ''] = normalizeSearchText(searchText).split(' ');
  const matchIndex = normalizeSearchText(line).indexOf(firstWord);
  const startIndex = line.lastIndexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  return (startIndex > 0 ? '…' : '') + line.slice(startIndex, startIndex + EXCERPT_LENGTH);
}

/** Returns at most `maxLength` UTF-16 units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
