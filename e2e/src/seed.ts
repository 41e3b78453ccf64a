import { loadAnalysed, signedInRemote } from '@growth-journal/eval';
import type { Story } from '@growth-journal/journal';
import { openNodeJournal } from '@growth-journal/journal/node';
import { createReplicator } from '@growth-journal/replication';

/** Puts an analysed journal into an account, the way another device of theirs would. */
export async function seedAccount(url: string, name: string, story: Story): Promise<void> {
  const journal = await openNodeJournal();
  await loadAnalysed(journal, story);
  const replicator = createReplicator({ journal, remote: await signedInRemote(url, name) });
  await replicator.sync();
  const { error } = replicator.status();
  await replicator.stop();
  await journal.close();
  if (error) throw new Error(error);
}
