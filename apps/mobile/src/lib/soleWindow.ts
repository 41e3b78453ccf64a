/** A phone runs one copy of the app. */
export async function becomeSoleWindow(_onWaiting: () => void): Promise<void> {}
