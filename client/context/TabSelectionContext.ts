import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Whether the enclosing tab is the selected one. A store, so that selecting a tab renders nothing by itself. */
export const TabSelectionContext = createContext<StoreApi<boolean>>(createStore(() => true));
