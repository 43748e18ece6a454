import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { App, AppProviders } from '../../src/App';
import { SongActionsProvider } from '../../src/ui/song-actions/SongActionsProvider';
import { createTestEnvironment, type TestEnvironment } from './create-test-environment';

// Longer than the search debounce and a sheet's animation, and shorter than a toast.
const IDLE_DURATION_MS = 300;
const IDLE_STEP_COUNT = 3;

beforeEach(() => {
  jest.useFakeTimers();
});

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances time in several steps, because React runs effects only between two of them. */
export async function waitUntilIdle(): Promise<void> {
  for (let step = 0; step < IDLE_STEP_COUNT; step++) {
    await advanceTime(IDLE_DURATION_MS);
  }
}

export async function renderApp(environment = createTestEnvironment()): Promise<TestEnvironment> {
  render(<App services={environment.services} />);
  await waitUntilIdle();
  return environment;
}

/** Renders `element` instead of the navigator. */
export async function renderWithProviders(
  element: ReactNode,
  environment = createTestEnvironment(),
): Promise<TestEnvironment> {
  render(
    <AppProviders services={environment.services}>
      <NavigationContainer>
        <SongActionsProvider>{element}</SongActionsProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitUntilIdle();
  return environment;
}

export async function restartApp(environment: TestEnvironment): Promise<void> {
  screen.unmount();
  await renderApp(environment);
}

export async function changeConnection(
  environment: TestEnvironment,
  isOnline: boolean,
): Promise<void> {
  act(() => environment.setOnline(isOnline));
  await waitUntilIdle();
}

/** Presses the topmost match, since a sheet can repeat the label of the control that opened it. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const sheet = screen.queryByTestId('sheet');
  const sheetControl = sheet && within(sheet).queryByRole(role, { name });
  fireEvent.press(sheetControl ?? screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export function openSong(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title},`));
}

function getListIndex(element: ReturnType<typeof screen.queryByTestId>): number {
  return element ? (element.props.index ?? getListIndex(element.parent)) : 0;
}

/** Returns the labels in display order, which differs from tree order for recycled rows. */
export function getSongRowLabels(): string[] {
  return screen
    .queryAllByTestId('song-row')
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map(row => row.props.accessibilityLabel);
}
