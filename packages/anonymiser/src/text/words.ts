export interface Range {
  start: number;
  end: number;
}

/** Chinese, Japanese and Thai put no spaces between words, and Korean joins particles to them. */
const UNSPACED = '\\u0e01-\\u0e4e\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const LETTER = `(?![${UNSPACED}])[\\p{L}\\p{N}]`;
const CLITIC = `(?:[sSdDmM]|ll|LL|ve|VE|re|RE)(?!${LETTER})`;
const WORD = new RegExp(
  `([${UNSPACED}]+|${LETTER}(?:${LETTER}|(?!\\ufe0f)\\p{M}|['’](?!${CLITIC})(?=${LETTER}))*)(?:['’]${CLITIC})?`,
  'gu',
);

export const UNSPACED_WORD = new RegExp(`^[${UNSPACED}]`);

/** The words that a word rule can name. An ending such as the 's of "Priya's" belongs to none. */
export function wordsOf(text: string): Range[] {
  const words: Range[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    words.push({ start: match.index, end: match.index + (match[1] ?? '').length });
  }
  return words;
}

/** `text` with each range filled by a character that no pattern matches, so that offsets stay as they are. */
export function blankOut(text: string, ranges: readonly Range[]): string {
  let blanked = '';
  for (const { start, end } of ranges) blanked += text.slice(blanked.length, start) + '\0'.repeat(end - start);
  return blanked + text.slice(blanked.length);
}

export function rangesOf(text: string, pattern: RegExp): Range[] {
  const ranges: Range[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    ranges.push({ start: match.index, end: pattern.lastIndex });
  }
  return ranges;
}
