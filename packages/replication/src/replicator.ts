import { outbox, purgeDeleted, repairLinks } from '@growth-journal/journal';
import { RemoteError } from '@growth-journal/remote';
import type { Link, Progress } from './link';
import { pullAll } from './pull';
import { pushAll } from './push';

export interface SyncStatus {
  running: boolean;
  progress: Progress | null;
  /** Why the last sync failed, fit to show a person. */
  error: string | null;
}

export interface Replicator {
  /** Resolves when a sync that began after this call has ended. Never rejects: the outcome is in `status`. */
  sync(): Promise<void>;
  /** Takes in other devices' changes, unless that was just done. It pushes nothing, and never rejects. */
  freshen(): Promise<void>;
  /** The same object until something changes. */
  status(): SyncStatus;
  subscribe(listener: () => void): () => void;
  /** Cancels a sync under way. Once this resolves, the journal is not touched again. */
  stop(): Promise<void>;
}

const SYNC_AFTER_CHANGE_MS = 5000;
/** Other devices take as long to push, so pulling more often would gain little. */
const FRESH_FOR_MS = SYNC_AFTER_CHANGE_MS;

/** A restore and then a repair each leave more to push. Whatever is left after that waits for the next sync. */
const MOST_ROUNDS = 3;

export function createReplicator({ journal, remote }: Pick<Link, 'journal' | 'remote'>): Replicator {
  const listeners = new Set<() => void>();
  const stopping = new AbortController();
  const { signal } = stopping;
  let status: SyncStatus = { running: false, progress: null, error: null };
  let latest = Promise.resolve();
  let waiting = false;
  let pulledAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<SyncStatus>): void {
    status = { ...status, ...change };
    for (const listener of listeners) listener();
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function run(): Promise<void> {
    waiting = false;
    if (signal.aborted) return;
    cancelTimer();
    pulledAt = journal.device.now();
    update({ running: true, error: null });
    const error = await syncOnce({ journal, remote, signal, report: (progress) => update({ progress }) }).then(
      () => null,
      (failure: unknown) => (signal.aborted ? null : explain(failure)),
    );
    update({ running: false, progress: null, error });
  }

  function sync(): Promise<void> {
    if (!waiting) latest = latest.then(run);
    waiting = true;
    return latest;
  }

  async function pullIfStale(): Promise<void> {
    if (signal.aborted || Math.abs(journal.device.now() - pulledAt) < FRESH_FOR_MS) return;
    pulledAt = journal.device.now();
    // The next sync meets the same failure, and shows it.
    await takeChanges({ journal, remote, signal, report: () => undefined }).catch(() => undefined);
  }

  // Later changes do not restart the timer, so a steady stream of them cannot put the sync off.
  const unsubscribe = journal.subscribe(({ origin }) => {
    if (origin !== 'server') timer ??= setTimeout(sync, SYNC_AFTER_CHANGE_MS);
  });

  return {
    sync,
    freshen: () => (latest = latest.then(pullIfStale)),
    status: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop() {
      unsubscribe();
      cancelTimer();
      stopping.abort();
      return latest;
    },
  };
}

async function syncOnce(link: Link): Promise<void> {
  try {
    await exchangeChanges(link);
  } finally {
    // Offline too, but last, when the clock has been checked against the server's.
    await purgeDeleted(link.journal);
  }
}

async function takeChanges(link: Link): Promise<void> {
  await pullAll(link);
  await repairLinks(link.journal);
}

async function exchangeChanges(link: Link): Promise<void> {
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    await pushAll(link);
    await takeChanges(link);
    const { count, rejected } = await outbox(link.journal);
    if (count === rejected) return;
  }
}

function explain(failure: unknown): string {
  if (failure instanceof RemoteError) return failure.message;
  return 'Sync could not use the journal on this device. Check that there is free space, then try again.';
}
