import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { anonymiser, hidden } from './helpers';

function memoryOf(...texts: string[]) {
  const learner = anonymiser();
  for (const text of texts) learner.learn(text);
  return JSON.parse(JSON.stringify(learner.memory()));
}

it('hides a learned name where nothing else marks it', () => {
  const memory = memoryOf('I told Hope the truth', 'My friend Vee laughed', 'Lunch with Declan', 'I saw 美玲');
  expect(hidden('Hope again. the vee thing')).toBe('Hope again. the vee thing');
  expect(hidden('Hope again. the vee thing', { memory })).toBe('[PERSON1] again. the [PERSON2] thing');
  expect(hidden('declans aunt', { memory })).toBe('[PERSON3]s aunt');
  expect(hidden('今天我和美玲吃了晚饭', { memory })).toBe('今天我和[PERSON4]吃了晚饭');
});

it('keeps the everyday use of a learned name', () => {
  const memory = memoryOf('I told Will and then I asked Hope');
  const text = 'Will I ever? I hope so. Hope it works. Will call tomorrow.';
  expect(memory.names).toHaveLength(2);
  expect(hidden(text, { memory })).toBe(text);
});

it('learns no ordinary word from odd capitals', () => {
  expect(
    memoryOf('I told Work about it', 'Asked For Help', 'I TOLD MYSELF TO REST', 'with Coffee', 'filled with Joy').names,
  ).toEqual([]);
});

it('keeps numbers across exchanges and restarts, and gives a stranger a new one', () => {
  const memory = memoryOf('Saw Kofi', 'Saw Priya Raman');
  expect(hidden('priya, Anjali, raman and KOFI', { memory })).toBe('[PERSON2], [PERSON3], [SURNAME1] and [PERSON1]');
});

it('gives no number twice when it learns during an exchange', () => {
  const learner = anonymiser();
  const exchange = learner.begin(randomUUID);
  exchange.hide('Saw Kofi');
  learner.learn('Saw Priya');
  expect(exchange.hide('Priya and Kofi').text).toBe('[PERSON2] and [PERSON1]');
});

it('keeps word rules out of the memory', () => {
  const learner = anonymiser({
    rules: [
      { word: 'priya', hide: false },
      { word: 'clinic', hide: true },
    ],
  });
  learner.learn('Saw Priya at the clinic');
  expect(learner.memory()).toEqual(memoryOf('Saw Priya at the clinic'));
});
