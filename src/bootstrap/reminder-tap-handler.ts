import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '@/services/services-context';
import { useOpenItem } from '@/shared/use-open-item';
import { useAppState } from '@/store/store-context';

/**
 * A reminder tap returns to the Stock tab, and from there opens the reminder's item if it has one.
 * An open editor can therefore ask about its draft first, and never stays below the item.
 */
export function ReminderTapHandler(): null {
  const { reminders } = useServices();
  const router = useRouter();
  const openItem = useOpenItem();
  const isOnStockTab = usePathname() === '/';
  const items = useAppState((state) => state.stored.stockpile.items);
  const tappedItemIdRef = useRef<string>(undefined);

  const openTappedItem = useEffectEvent(() => {
    const item = items.find(({ id }) => id === tappedItemIdRef.current);
    tappedItemIdRef.current = undefined;
    if (item) openItem(item);
  });

  const handleTap = useEffectEvent((itemId: string | undefined) => {
    tappedItemIdRef.current = itemId;
    if (isOnStockTab) openTappedItem();
    else router.dismissTo('/');
  });

  useEffect(() => reminders.subscribeToTaps((itemId) => handleTap(itemId)), [reminders]);

  useEffect(() => {
    if (isOnStockTab) openTappedItem();
  }, [isOnStockTab]);

  return null;
}
