import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { findQuote, lengthOf, replaceQuotations, shorten, tidyTags } from '../src';

test('length counts code points after trimming', () => {
  expect([' ab ', '🌱🌱', '紧张', '\ud83c'].map(lengthOf)).toEqual([2, 2, 2, 1]);
});

test('"Work", " work" and "#work" are one tag', () => {
  expect(tidyTags(['Work', ' work', '#work', '＃WORK', '', '#', 'Saying  No'])).toEqual(['Work', 'Saying No']);
});

test('shortened text fits, and text that fits is left alone', async () => {
  expect(shorten('one two three four', 12)).toBe('one two…');
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), fc.integer({ min: 2, max: 40 }), (text, max) => {
      expect(lengthOf(shorten(text, max))).toBeLessThanOrEqual(max);
      if (lengthOf(text) <= max) expect(shorten(text, max)).toBe(text.trim());
    }),
    { seed: 1 },
  );
});

test.each([
  ['i didn’t  say\na word', "I didn't say a word.", 'i didn’t  say\na word'],
  ['今天很紧张，但是说了', '紧张', '紧张'],
  ['unable, then able', 'able', 'able'],
  ['I can’t do it', 'I can', null],
  ['I was unable', 'able', null],
  ['I said nothing', 'I said something', null],
  ['anything', ' . ', null],
])('in %j the quote %j is %j', (text, quote, found) => {
  const range = findQuote(text, quote);
  expect(range && text.slice(...range)).toBe(found);
});

test('quotations are found in every style of mark, and apostrophes are not marks', () => {
  const prose = `"a" “b” „c“ «d» 「e」 'f isn't' ‘g’ but the dogs' bowls aren't Sam's`;
  expect(replaceQuotations(prose, (words) => `<${words}>`)).toBe(
    `<a> <b> <c> <d> <e> <f isn't> <g> but the dogs' bowls aren't Sam's`,
  );
});
