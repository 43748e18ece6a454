import { Linking } from 'react-native';

import { createTestEnvironment } from '../../support/create-test-environment';
import { openTab, pressButton, renderApp } from '../../support/render-app';

it.each([
  ['en-US', 'Settings', 'Privacy policy', 'http://api.test/privacy?language=en'],
  ['ko-KR', '설정', '개인정보 처리방침', 'http://api.test/privacy?language=ko'],
])('opens from Settings in %s', async (deviceLocale, tabName, label, expectedUrl) => {
  await renderApp(createTestEnvironment({ deviceLocale }));
  await openTab(tabName);

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
