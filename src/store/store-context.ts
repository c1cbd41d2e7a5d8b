import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Item } from '@/domain/item';
import { useRequiredContext } from '@/shared/use-required-context';
import type { Actions } from './actions';
import type { AppState, AppStore } from './app-store';

export const StoreContext = createContext<{ store: AppStore; actions: Actions } | null>(null);

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useRequiredContext(StoreContext, 'StoreContext').store, selector);
}

export function useActions(): Actions {
  return useRequiredContext(StoreContext, 'StoreContext').actions;
}

export function useItem(itemId: string | undefined): Item | undefined {
  return useAppState((state) => state.stored.stockpile.items.find((item) => item.id === itemId));
}
