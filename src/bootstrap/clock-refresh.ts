import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Services, Unsubscribe } from '@/services/services';

/** Calls `onRefresh` now, on each return to the foreground and at each local midnight. */
export function startClockRefresh(services: Services, onRefresh: () => void): Unsubscribe {
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function runRefresh(): void {
    const now = services.getNow();
    clearTimeout(timerId);
    timerId = setTimeout(runRefresh, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    onRefresh();
  }

  runRefresh();
  const unsubscribe = services.subscribeToLifecycle((event) => {
    if (event === 'foreground') runRefresh();
  });

  return () => {
    clearTimeout(timerId);
    unsubscribe();
  };
}
