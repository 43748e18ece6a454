import { createStoreContext } from '../services/create-store-context';
import type { SettingsState } from './settings-store';

export const {
  Context: SettingsContext,
  useStore: useSettingsStore,
  useSelector: useSettings,
} = createStoreContext<SettingsState>('settings');
