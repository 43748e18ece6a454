import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '../services/device-status';
import { useServices } from '../services/ServicesContext';
import { useSettingsStore } from '../settings/SettingsProvider';
import { createVoiceSearchStore, type VoiceSearchState } from './voice-search-store';

/** Releases the microphone when the app enters the background or the component unmounts. */
export function useVoiceSearch(): VoiceSearchState {
  const services = useServices();
  const isForeground = useIsForeground();
  const settingsStore = useSettingsStore();
  const [store] = useState(() =>
    createVoiceSearchStore(services, () => settingsStore.getState().voiceLocale),
  );
  const voiceSearch = useStore(store);
  const { cancelSearch, handleAppBackground } = voiceSearch;

  useEffect(() => {
    if (!isForeground) {
      handleAppBackground();
    }
  }, [isForeground, handleAppBackground]);

  useEffect(() => cancelSearch, [cancelSearch]);

  return voiceSearch;
}
