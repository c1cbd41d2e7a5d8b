import { useGuardedAction } from '@/shared/use-guarded-action';
import { useActions } from './store-context';

/** Returns a press handler that runs `action` and shows `failureMessage` if it rejects. */
export function useDeviceAction(
  action: () => Promise<unknown>,
  failureMessage: string,
): () => Promise<void> {
  const { showNotice } = useActions();
  return useGuardedAction(async () => {
    await action().catch(() => showNotice(failureMessage));
  });
}
