import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { waitUntilIdle } from './render-app';

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  });
  await waitUntilIdle();
}
