import { loadAnalysed, signedInRemote } from '@growth-journal/eval';
import { loadStory, type Story } from '@growth-journal/journal';
import { openNodeJournal } from '@growth-journal/journal/node';
import { createReplicator } from '@growth-journal/replication';

/** Puts a journal into an account, the way another device of theirs would. */
export async function seedAccount(url: string, name: string, story: Story, { analysed = true } = {}): Promise<void> {
  const journal = await openNodeJournal();
  await (analysed ? loadAnalysed : loadStory)(journal, story);
  const replicator = createReplicator({ journal, remote: await signedInRemote(url, name) });
  await replicator.sync();
  const { error } = replicator.status();
  await replicator.stop();
  await journal.close();
  if (error) throw new Error(error);
}
