import NativeAppConfig from './specs/NativeAppConfig';

interface AppConfig {
  /** Empty in a debug build that does not set HANGOK_API_URL. */
  apiUrl: string;
  locale: string;
}

export function getAppConfig(): AppConfig {
  return {
    apiUrl: NativeAppConfig.getApiUrl().replace(/\/$/, ''),
    locale: NativeAppConfig.getLocale(),
  };
}
