import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { originalRange } from '../src';
import { anonymiser, exchange } from './helpers';

describe('restore', () => {
  it.each([
    ['[PERSON1] and [person1]', 'Priya and Priya'],
    ["PERSON1's idea, [ Person 1 ], person_1, Person 1, \\[PERSON1\\]", "Priya's idea, Priya, Priya, Priya, Priya"],
    ['Call [phone1]', 'Call 555-0162'],
    ['Ask [PERSON12] or [PERSON] for [URL1]. [NAME1] knows', 'Ask someone or someone for a link. Someone knows'],
    ['[PERSON9]', 'someone'],
    ['Meet in person 1 day a week [see above]', 'Meet in person 1 day a week [see above]'],
  ])('reads %j', (reply, expected) => {
    const talk = exchange();
    talk.hide('told priya to ring 555-0162');
    expect(talk.restore(reply)).toBe(expected);
  });

  it('does not name a learned person whom this exchange never sent', () => {
    const learner = anonymiser();
    learner.learn('Saw Kofi');
    learner.begin(randomUUID).hide('Kofi');
    expect(learner.begin(randomUUID).restore('Ask [PERSON1]')).toBe('Ask someone');
  });

  it('keeps a typed placeholder apart from a real one', () => {
    const talk = exchange();
    const { text } = talk.hide('Is Priya [PERSON1]?');
    expect(text).toBe('Is [PERSON1] [WORD1]?');
    expect(talk.restore(text)).toBe('Is Priya [PERSON1]?');
  });
});

describe('any text', () => {
  const pieces = [
    ...[
      'Priya',
      'priya',
      'RAMAN',
      'Zoë',
      'Will',
      'van',
      'Eun-ji',
      'Дмитрий',
      '美玲',
      'told',
      'in',
      'the',
      'Dr',
      "'s",
      's',
    ],
    ...['a@example.com', '@fern', 'www.', 'example.com', 'http://', '555 0162', '1', '2026-03-14', '$', '😀', '\0'],
    ...['[PERSON1]', 'person', 'PERSON1', '[WORD1]', '[url 2]', '[', ']', '\\', '<', '.', '-', '_', ', ', '\n'],
  ];
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...pieces), weight: 9 },
    { arbitrary: fc.string({ unit: 'grapheme', maxLength: 3 }), weight: 1 },
  );
  const texts = fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', '')), { maxLength: 30, size: 'max' })
    .map((parts) => parts.flat().join(''));
  const options = {
    rules: [
      { word: 'the', hide: true },
      { word: 'van', hide: false },
    ],
  };
  const runs = { seed: 5, numRuns: 2000 };

  it('comes back as it was, up to letter case', async () => {
    await fc.assert(
      fc.property(texts, (text) => {
        const talk = exchange(options);
        expect(talk.restore(talk.hide(text).text).toLowerCase()).toBe(text.toLowerCase());
      }),
      runs,
    );
  });

  it('maps every placeholder, and the text between, back to the original', async () => {
    await fc.assert(
      fc.property(texts, (text) => {
        const hiding = exchange(options).hide(text);
        let from = 0;
        for (const { start, end, hiddenStart, hiddenEnd, placeholder } of hiding.spans) {
          expect(hiding.text.slice(hiddenStart, hiddenEnd)).toBe(placeholder);
          expect(originalRange(hiding, hiddenStart + 1, hiddenEnd - 1)).toEqual([start, end]);
          expect(text.slice(...originalRange(hiding, from, hiddenStart))).toBe(hiding.text.slice(from, hiddenStart));
          from = hiddenEnd;
        }
        expect(originalRange(hiding, 0, hiding.text.length)).toEqual([0, text.length]);
      }),
      runs,
    );
  });
});

describe('aliases', () => {
  it('are short, stable and unique, even when the random ids repeat', () => {
    const talk = anonymiser().begin(() => '00000000-0000-4000-8000-000000000000');
    const ids = Array.from({ length: 300 }, (_, index) => `moment-${index}`);
    const aliases = ids.map((id) => talk.alias(id));
    for (const alias of aliases) expect(alias).toMatch(/^[a-z]\d[a-z\d]{2}$/);
    expect(ids.map((id) => talk.alias(id))).toEqual(aliases);
    expect(aliases.map((alias) => talk.idOf(alias.toUpperCase()))).toEqual(ids);
    expect(talk.idOf('moment-1')).toBeUndefined();
  });

  it('come from the random id, not from the record', () => {
    const aliasOf = (id: string, random: string) =>
      anonymiser()
        .begin(() => `00000000-0000-4000-8000-${random}`)
        .alias(id);
    expect(aliasOf('a', '1234567890ab')).toBe(aliasOf('b', '1234567890ab'));
    expect(aliasOf('a', '1234567890ab')).not.toBe(aliasOf('a', 'ba0987654321'));
  });
});
