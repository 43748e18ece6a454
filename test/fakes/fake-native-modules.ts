import type { CodegenTypes, EventSubscription } from 'react-native';

import type { Spec as AppConfigSpec } from '../../src/platform/specs/NativeAppConfig';
import type { Spec as BillingSpec } from '../../src/platform/specs/NativeBilling';
import type { Spec as SpeechSpec } from '../../src/platform/specs/NativeSpeech';

type FakeEventEmitter<Event> = CodegenTypes.EventEmitter<Event> & { emit(event: Event): void };

function createEventEmitter<Event>(): FakeEventEmitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();

  function addListener(listener: (event: Event) => unknown): EventSubscription {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as unknown as EventSubscription;
  }

  return Object.assign(addListener, {
    emit: (event: Event) => listeners.forEach(listener => listener(event)),
  });
}

/** Emits `event` as the native side of `emitter`, which belongs to one of `fakeNativeModules`. */
export function emitNativeEvent<Event>(
  emitter: CodegenTypes.EventEmitter<Event>,
  event: Event,
): void {
  (emitter as FakeEventEmitter<Event>).emit(event);
}

const appConfigModule: AppConfigSpec = {
  getApiUrl: () => 'https://api.hangok.test',
  getLocale: () => 'en-US',
};

const billingModule: BillingSpec = {
  getPrice: async () => '₩3,300',
  purchaseProduct: async () => ({ status: 'cancelled' }),
  getPurchase: async () => null,
  synchronizePurchases: async () => true,
  acknowledgePurchase: async () => {},
  observePurchases: () => {},
  onPurchaseUpdate: createEventEmitter(),
};

const speechModule: SpeechSpec = {
  requestAuthorization: async () => true,
  startRecognition: async () => true,
  stopRecognition: () => {},
  onStart: createEventEmitter(),
  onTranscript: createEventEmitter(),
  onError: createEventEmitter(),
};

/** The app's TurboModules by registered name. A test overrides a method with `jest.spyOn`. */
export const fakeNativeModules = {
  HangokAppConfig: appConfigModule,
  HangokBilling: billingModule,
  HangokSpeech: speechModule,
};
