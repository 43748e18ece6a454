import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { installFakeWebSocket } from './fakes/FakeWebSocket';
import { createTestEnvironment } from './support/create-test-environment';
import { getSongRowLabels, waitUntilIdle } from './support/render-app';

jest.unmock('react-native-svg');
jest.mock('react-native-keychain', () => ({ getGenericPassword: async () => false }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

installFakeWebSocket();

const registerComponentSpy = jest.spyOn(AppRegistry, 'registerComponent');
const fetchSpy = jest.spyOn(globalThis, 'fetch');

async function launchReleaseApp(): Promise<void> {
  const { api } = createTestEnvironment();
  fetchSpy.mockClear().mockImplementation(request => api.fetch(new Request(request)));
  require('../index');
  const [, getRootComponent] = registerComponentSpy.mock.calls[0]!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await waitUntilIdle();
}

it('shows the charts with the production services', async () => {
  await launchReleaseApp();

  expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
});

it('sends requests only to the API address of the build configuration', async () => {
  await launchReleaseApp();

  const origins = fetchSpy.mock.calls.map(([request]) => new URL(new Request(request).url).origin);

  expect(new Set(origins)).toEqual(new Set(['https://api.hangok.test']));
});
