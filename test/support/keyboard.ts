import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 344 } };

// `Keyboard.isVisible()` is module state, which would outlast the test.
afterEach(() => {
  act(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));
});

export function showKeyboard(): void {
  act(() => {
    DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT);
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);
  });
}
