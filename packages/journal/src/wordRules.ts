import { foldText, type WordRule } from '@growth-journal/contract';
import { listChildren, type Journal, type Reader, type Stored } from './store';
import { ACCOUNT } from './store/records';

/** One rule a word. If two devices ruled on the same word, the later rule holds. */
export async function listWordRules(db: Reader): Promise<Stored<WordRule>[]> {
  const oldestFirst = (await listChildren(db, 'wordRule', ACCOUNT)).reverse();
  return [...new Map(oldestFirst.map((rule) => [foldText(rule.word), rule])).values()];
}

/** Always hides the word, never hides it, or (null) leaves it to the anonymiser again. */
export function setWordRule(journal: Journal, word: string, hide: boolean | null): Promise<void> {
  return journal.write(async (tx) => {
    const rules = await listChildren(tx, 'wordRule', ACCOUNT);
    await tx.remove(rules.filter((rule) => foldText(rule.word) === foldText(word)));
    if (hide !== null) await tx.create('wordRule', { word, hide });
  });
}
