import { screen } from '@testing-library/react-native';

import {
  changeConnection,
  getSongRowLabels,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/render-app';

async function renderSettings() {
  const environment = await renderApp();
  await openTab('Settings');
  return environment;
}

describe('text size', () => {
  it.each([
    ['Small', 18],
    ['Medium', 20],
    ['Large', 26],
  ])('%s gives the sample number a font size of %d', async (label, expectedFontSize) => {
    await renderSettings();

    await pressControl('radio', label);

    expect(screen.getByTestId('machine-number')).toHaveStyle({ fontSize: expectedFontSize });
  });

  it('is kept after a restart', async () => {
    const environment = await renderSettings();
    await pressControl('radio', 'Large');

    await restartApp(environment);

    expect(screen.getByTestId('machine-number')).toHaveStyle({ fontSize: 26 });
  });

  it('reports a failed write', async () => {
    const { services } = await renderSettings();
    services.keyValueStorage.failWrites();

    await pressControl('radio', 'Large');

    expect(screen.getByText("Couldn't save. Check this phone's free space.")).toBeOnTheScreen();
  });

  it('asks for an update when a later release saved the settings', async () => {
    const { services } = await renderSettings();
    await services.keyValueStorage.setItem('settings', '{"schemaVersion":99,"value":{}}');

    await pressControl('radio', 'Large');

    expect(screen.getByText(/Update Hangok/)).toBeOnTheScreen();
  });
});

it('explains how data is used', async () => {
  await renderSettings();

  await pressButton('How your data is used');

  expect(screen.getByText('Hangok has no analytics and no ad tracking.')).toBeOnTheScreen();
});

describe('Clear cache', () => {
  it('removes the catalog after confirmation', async () => {
    await changeConnection(await renderSettings(), false);

    await pressButton('Clear cache');
    await pressButton('Clear cache');
    await openTab('Charts');

    expect(screen.getByText('Connect once to download song lists')).toBeOnTheScreen();
  });

  it('keeps the catalog when cancelled', async () => {
    await changeConnection(await renderSettings(), false);

    await pressButton('Clear cache');
    await pressButton('Cancel');
    await openTab('Charts');

    expect(getSongRowLabels()).toEqual(['밤편지, 아이유, TJ 40001']);
  });
});
