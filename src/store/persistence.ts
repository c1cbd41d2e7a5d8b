import type { RecoveryCopy } from '@/domain/stored-state';
import type { Services, Unsubscribe } from '@/services/services';
import { applyTimeout } from '@/shared/timeout';
import type { AppStore } from './app-store';
import { createTaskRunner, DEVICE_CALL_TIMEOUT_MS } from './background-task';

// One key holds the whole state, because AsyncStorage's multiSet is not atomic on iOS.
export const STATE_KEY = 'nutshelf.state';

/** Saves the state now, which covers a new or restored state, and after every change. */
export function startPersistence(store: AppStore, { storage }: Services): Unsubscribe {
  const requestSave = createTaskRunner(store, 'save', async () => {
    const { serializedState, revision } = store.getState();
    await applyTimeout(storage.setItem(STATE_KEY, serializedState), DEVICE_CALL_TIMEOUT_MS);
    store.setState({ savedRevision: revision });
  });

  requestSave();
  return store.subscribe((state, previousState) => {
    if (state.revision !== previousState.revision) requestSave();
  });
}

/** Writes a copy to a file when the app enters the background with a revision not yet copied. */
export function startRecoveryCopies(store: AppStore, services: Services): Unsubscribe {
  let copiedRevision: number | null = null;

  const requestCopy = createTaskRunner(store, 'recoveryCopy', async () => {
    const { stored, revision } = store.getState();
    if (revision === copiedRevision) return;
    const copy: RecoveryCopy = { savedAt: services.getNow().toISOString(), state: stored };
    await applyTimeout(
      services.recoveryFile.writeText(JSON.stringify(copy)),
      DEVICE_CALL_TIMEOUT_MS,
    );
    copiedRevision = revision;
  });

  return services.subscribeToLifecycle((event) => {
    if (event === 'background') requestCopy();
  });
}
