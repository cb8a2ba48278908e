/** Splits `text` into lines of whole words. A word longer than `maxLength` gets its own line. */
export function wrapWords(text: string, maxLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joinedLine.length <= maxLength) lines.splice(-1, 1, joinedLine);
    else lines.push(word);
  }
  return lines;
}
