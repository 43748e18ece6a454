import { useSyncExternalStore } from 'react';

export const PREVIEW_SETTING_KEY_PREFIX = 'preview/';

/** A state of the simulated device or of a fake. It survives a reload. */
export interface PreviewSetting<Value extends string> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): () => void;
}

/** The panel and the app run in separate frames, and share the value through localStorage. */
export function createPreviewSetting<Value extends string>(
  name: string,
  defaultValue: Value,
): PreviewSetting<Value> {
  const key = PREVIEW_SETTING_KEY_PREFIX + name;
  return {
    getValue: () => (localStorage.getItem(key) as Value | null) ?? defaultValue,
    setValue(value) {
      localStorage.setItem(key, value);
      // The browser dispatches this event in the other frames only.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      function handleStorageEvent(event: StorageEvent): void {
        if (event.key === key) {
          listener();
        }
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}

export function usePreviewSetting<Value extends string>(setting: PreviewSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.getValue);
}
