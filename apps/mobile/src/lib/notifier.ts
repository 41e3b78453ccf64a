export interface Notifier {
  schedule(cardId: string): void;
  cancel(cardId: string): void;
}

/** It only logs, so no screen promises a reminder. */
export const notifier: Notifier = {
  schedule: (cardId) => console.info(`Notifier: schedule ${cardId}`),
  cancel: (cardId) => console.info(`Notifier: cancel ${cardId}`),
};
