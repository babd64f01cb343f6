/** Runs a step whose failure must not change the outcome of a backup or a restore. */
export async function runCleanup(cleanup: () => Promise<void>): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    console.warn('A cleanup step of a backup or a restore failed.', error);
  }
}
