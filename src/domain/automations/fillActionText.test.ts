import { fillActionText } from './fillActionText';

function fillTitle(title, variables) {
  return fillActionText({ type: 'create_task', title }, { variables }, 'Fallback').title;
}

describe('fillActionText', () => {
  it('keeps placeholders and replacement patterns in an inserted value as text', () => {
    expect(fillTitle('{note} {amount}', { note: '{amount} $&', amount: '€5' })).toBe(
      '{amount} $& €5',
    );
  });

  it('leaves a name that is not a variable as typed', () => {
    expect(fillTitle('{constructor}', {})).toBe('{constructor}');
  });

  it('truncates a title that a value makes too long', () => {
    expect(fillTitle('{note}', { note: 'a'.repeat(500) })).toHaveLength(200);
  });

  it('uses the fallback when a value leaves the title empty', () => {
    expect(fillTitle('{note}', { note: '' })).toBe('Fallback');
  });
});
