import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** AsyncStorage's browser implementation, on IndexedDB. */
export const previewStorage = createAsyncStorage('hangok-preview');
