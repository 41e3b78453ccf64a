const LOCK = 'journal';
/** After a reload, the page that is leaving holds the lock for a moment. */
const PATIENCE_MS = 500;

let held: Promise<void> | undefined;

/** The browser's SQLite serves one tab at a time. Resolves once every earlier tab has closed. */
export function becomeSoleWindow(onWaiting: () => void): Promise<void> {
  return (held ??= new Promise((resolve, reject) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    const holdUntilClosed = (): Promise<never> => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
  }));
}
