import { formatCount, getExcerpt, quoteTitle } from './text';

describe('formatCount', () => {
  it('groups thousands', () => {
    expect(formatCount(13910, 'change')).toMatch(/^13\D910 changes$/);
  });
});

describe('getExcerpt', () => {
  it('starts at the beginning without search text', () => {
    expect(getExcerpt('A first line\n\nand a second')).toBe('A first line and a second');
  });

  it('starts at a word shortly before a late match', () => {
    const text = 'We walked for hours along the river and finally found the Café';

    expect(getExcerpt(text, 'cafe')).toBe('…river and finally found the Café');
  });
});

describe('quoteTitle', () => {
  it('truncates without splitting a surrogate pair', () => {
    expect(quoteTitle('🎉'.repeat(41))).toBe(`“${'🎉'.repeat(40)}…”`);
  });
});
