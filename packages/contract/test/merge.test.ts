import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, mergeRecords, parseRecord, purgedForm, sameRecord } from '../src';

const at = (second) => instantAt(second * 1000);
const record = (fields) => parseRecord({ id: 'id', createdAt: at(0), updatedAt: at(1), ...fields }).data;
const moment = (fields = {}) =>
  record({ type: 'moment', dimensionId: 'd', kind: 'quick', text: 'text', occurredAt: at(0), ...fields });
const card = (fields = {}) =>
  record({ type: 'sceneCard', qualityId: 'q', title: 't', mentalLoop: 'l', newPath: 'p', ...fields });
const done = { analysisState: 'done', aiTags: ['work'], analysedAt: at(9) };

const one = fc.constantFrom;
const stamp = one(null, at(1), at(2));
const envelope = { updatedAt: one(at(1), at(2)), deletedAt: one(null, null, at(1)) };
const moments = fc
  .record({
    ...envelope,
    text: one('a', 'b'),
    dimensionId: one('d', 'e'),
    keptFromEndo: one(false, false, true),
    keptAt: stamp,
    analysedAt: stamp,
    analysisState: one('pending', 'failed', 'done'),
    aiTags: one([], ['x']),
  })
  .map(moment);
const cards = fc
  .record({ ...envelope, status: one('new', 'archived'), evidenceAt: stamp, sourceMomentIds: one([], ['m']) })
  .map(card);
const pairs = fc.oneof(
  ...[moments, cards].map((whole) => {
    const version = fc.oneof({ arbitrary: whole, weight: 5 }, whole.map(purgedForm));
    return fc.tuple(version, version);
  }),
);

test('order does not matter, and merging either version again changes nothing', () => {
  const property = fc.property(pairs, ([a, b]) => {
    const merged = mergeRecords(a, b);
    expect(mergeRecords(b, a)).toEqual(merged);
    for (const again of [a, b, merged]) expect(mergeRecords(merged, again)).toEqual(merged);
  });
  return fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('the later edit wins, even over a delete or a purge', () => {
  const later = moment({ text: 'later', updatedAt: at(2) });
  for (const earlier of [moment(), moment({ deletedAt: at(1) }), purgedForm(moment())]) {
    expect(mergeRecords(earlier, later)).toEqual(later);
  }
});

test('on equal stamps a purge beats a delete beats an edit', () => {
  const deleted = moment({ text: 'a', deletedAt: at(1) });
  expect(mergeRecords(moment({ text: 'z' }), deleted)).toEqual(deleted);
  expect(mergeRecords(deleted, purgedForm(deleted))).toEqual(purgedForm(deleted));
});

test('an analysis joins a later version only if the text is the same', () => {
  const join = (fields) => mergeRecords(moment(done), moment({ updatedAt: at(2), ...fields }));
  expect(join({ dimensionId: 'moved' })).toMatchObject({ dimensionId: 'moved', ...done });
  expect(join({ text: 'changed' })).toMatchObject({ analysisState: 'pending', aiTags: [] });
});

test('a later edit made without knowing of "Keep from Endo" does not undo it; a later change of mind does', () => {
  const kept = moment({ keptFromEndo: true, keptAt: at(2) });
  expect(mergeRecords(kept, moment({ text: 'edited', updatedAt: at(3) }))).toMatchObject({
    text: 'edited',
    keptFromEndo: true,
  });
  expect(mergeRecords(kept, moment({ keptAt: at(3) })).keptFromEndo).toBe(false);
});

test('on equal analysis stamps done beats failed beats pending, and a later retry beats both', () => {
  const [pending, failed, finished] = ['pending', 'failed', 'done'].map((analysisState) => moment({ analysisState }));
  expect(mergeRecords(pending, failed)).toEqual(failed);
  expect(mergeRecords(failed, finished)).toEqual(finished);
  expect(mergeRecords(finished, moment({ analysedAt: at(2) })).analysisState).toBe('pending');
});

test("a card's evidence merges on its own stamp, and follows the card when it has none", () => {
  const archived = card({ status: 'archived', updatedAt: at(2), sourceMomentIds: ['a'] });
  const grown = { sourceMomentIds: ['a', 'b'], evidenceAt: at(3) };
  expect(mergeRecords(card(grown), archived)).toEqual({ ...archived, ...grown });
  expect(mergeRecords(card({ sourceMomentIds: ['z'] }), archived)).toEqual(archived);
});

test('records are the same whatever the order of their fields', () => {
  expect(sameRecord(moment(), Object.fromEntries(Object.entries(moment()).reverse()))).toBe(true);
  expect(sameRecord(moment(), moment(done))).toBe(false);
});
