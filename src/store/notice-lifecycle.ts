import type { Services, Unsubscribe } from '@/services/services';
import { type AppStore, type Notice, selectVisibleNotice } from './app-store';

const UNDO_TIMEOUT_MS = 8000;
const MESSAGE_TIMEOUT_MS = 5000;

/** Announces each notice when it becomes visible, and clears it some seconds later. */
export function startNoticeLifecycle(store: AppStore, { screenReader }: Services): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  async function expireNotice(notice: Notice): Promise<void> {
    // Reaching the Undo button with a screen reader can take longer than any timeout.
    if (notice.undoStockpile && (await screenReader.isEnabled())) return;
    if (store.getState().notice === notice) store.setState({ notice: null });
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    const notice = selectVisibleNotice(state);
    if (notice === selectVisibleNotice(previousState)) return;
    clearTimeout(timerId);
    if (!notice) return;
    screenReader.announceMessage(notice.message);
    const timeoutMs = notice.undoStockpile ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    timerId = setTimeout(() => void expireNotice(notice), timeoutMs);
  });

  return () => {
    clearTimeout(timerId);
    unsubscribe();
  };
}
