import type { AppStore, BackgroundTask } from './app-store';

/** The time after which a storage or notification call counts as failed. */
export const DEVICE_CALL_TIMEOUT_MS = 15_000;

/**
 * Returns a function that requests a run of `runTask`. Runs never overlap, and requests made during
 * one are coalesced into a single further run. A rejection is recorded in `failedTasks`.
 */
export function createTaskRunner(
  store: AppStore,
  task: BackgroundTask,
  runTask: () => Promise<void>,
): () => void {
  let queue = Promise.resolve();
  let isQueued = false;

  function requestRun(): void {
    if (isQueued) return;
    isQueued = true;
    queue = queue.then(async () => {
      isQueued = false;
      try {
        await runTask();
        setRetry(undefined);
      } catch {
        setRetry(requestRun);
      }
    });
  }

  function setRetry(retry: (() => void) | undefined): void {
    const { failedTasks } = store.getState();
    if (failedTasks[task] !== retry) {
      store.setState({ failedTasks: { ...failedTasks, [task]: retry } });
    }
  }

  return requestRun;
}
