import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the build's HANGOK_API_URL. Only a debug build can leave it empty. */
  getApiUrl(): string;
  /** Returns the BCP 47 tag of the language that the system selected for the app. */
  getLocale(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HangokAppConfig');
