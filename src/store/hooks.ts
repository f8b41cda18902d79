import { createContext, use } from 'react';
import { useStore as useSlice } from 'zustand';
import type { State } from './state';
import type { Store } from './store';

export const StoreContext = createContext<Store | undefined>(undefined);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('There is no store above this component');
  return store;
}

export function useStored<Slice>(select: (state: State) => Slice): Slice {
  return useSlice(useStore().state, select);
}

export function useIsPro(): boolean {
  return useStored((state) => state.device.proUnlocked);
}
