import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { StoreApi } from 'zustand';

import { useServices } from '../services/ServicesContext';
import { SettingsContext } from './settings-context';
import { loadSettingsStore, type SettingsState } from './settings-store';

interface SettingsProviderProps {
  onSaveError: () => void;
  children: ReactNode;
}

/** Renders `children` once the settings are read, so the first frame has the stored text size. */
export function SettingsProvider({ onSaveError, children }: SettingsProviderProps): ReactNode {
  const { keyValueStorage } = useServices();
  const [store, setStore] = useState<StoreApi<SettingsState>>();
  const reportSaveError = useEffectEvent(onSaveError);

  useEffect(() => {
    loadSettingsStore(keyValueStorage, () => reportSaveError()).then(setStore);
  }, [keyValueStorage]);

  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}
