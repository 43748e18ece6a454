import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/fake-api';
import { buildBrowseList } from '../../support/build-browse-list';
import { createTestEnvironment } from '../../support/create-test-environment';
import {
  changeConnection,
  getSongRowLabels,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import {
  BALLAD,
  BROWSE_SONGS,
  getPickedNumber,
  getTileNames,
  renderSearchTab,
} from './render-browse';

describe('the tiles', () => {
  it("name the server's lists and In my range", async () => {
    await renderSearchTab();

    expect(getTileNames()).toEqual(['Duets', 'Autumn', 'In my range']);
  });

  it('have Korean names in Korean', async () => {
    await renderSearchTab({ deviceLocale: 'ko-KR' });

    expect(getTileNames()).toEqual(['듀엣', '가을 노래', '내 음역대']);
  });

  it('omit what the selected brand lacks', async () => {
    await renderSearchTab({ settings: { selectedBrand: 'KY' } });

    expect(getTileNames()).toEqual(['Duets']);
  });

  it('follow an import while the app is open', async () => {
    const { catalog, services } = await renderSearchTab();
    catalog.publishSongs(BROWSE_SONGS, [buildBrowseList([BALLAD], { nameEn: 'Winter' })]);

    act(() => services.catalogUpdates.announceCatalog(catalog.getMeta()));
    await waitUntilIdle();

    expect(getTileNames()).toEqual(['Winter', 'In my range']);
  });

  it('give way to a notice after an interrupted first download', async () => {
    const environment = createTestEnvironment({ pageSize: 2 });
    environment.api.addRoute('GET', '/catalog/lists', () => createErrorResponse(500, 'error'));
    await renderApp(environment);
    await changeConnection(environment, false);

    await openTab('Search');

    expect(screen.getByText(/^Browse lists come with the next download/)).toBeOnTheScreen();
  });
});

describe('a list', () => {
  it("opens offline after a restart, in the server's order", async () => {
    const environment = await renderSearchTab();
    await changeConnection(environment, false);
    await restartApp(environment);
    await openTab('Search');

    await pressButton('Duets');

    expect(getSongRowLabels()).toEqual(['썸, 소유, TJ 38010', '잔소리, 아이유, TJ 32663']);
  });

  it('is filtered by initials', async () => {
    await renderSearchTab();
    await pressButton('Duets');

    await typeText('Filter this list', 'ㅈㅅㄹ');

    expect(getSongRowLabels()).toEqual(['잔소리, 아이유, TJ 32663']);
  });

  it('follows the brand switch', async () => {
    await renderSearchTab();
    await pressButton('Duets');

    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toEqual(['잔소리, 아이유, KY 47016']);
  });

  it('says so when the selected brand lacks it', async () => {
    await renderSearchTab();
    await pressButton('Autumn');

    await pressControl('radio', 'KY');

    expect(screen.getByText("This list isn't available on KY")).toBeOnTheScreen();
  });

  it("does not call an operator's own order best known first", async () => {
    await renderSearchTab();

    await pressButton('Autumn');

    expect(screen.queryByText('Best known first')).toBeNull();
  });

  it('picks a random song of its own', async () => {
    await renderSearchTab();
    await pressButton('Autumn');

    await pressButton('Pick a random song');

    expect(getPickedNumber()).toBe('11491');
  });
});
