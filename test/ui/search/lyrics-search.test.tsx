import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/fake-api';
import type { TestEnvironment } from '../../support/create-test-environment';
import {
  changeConnection,
  getSongRowLabels,
  pressButton,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import { renderSearchTab, TJ_DUET, TJ_ONLY_DUET } from '../browse/render-browse';

const SEARCH_PATH = '/catalog/lyrics-search';
const LINE = '아리랑 고개로 넘어간다';

async function typeLine(options?: Parameters<typeof renderSearchTab>[0]): Promise<TestEnvironment> {
  const lyricsBySongId = { [TJ_DUET.id]: `아리랑 아라리요\n${LINE}` };
  const environment = await renderSearchTab({ lyricsBySongId, ...options });
  await typeText('Search songs', '고개로');
  return environment;
}

function countSearches({ api }: TestEnvironment): number {
  return api.requests.filter(({ path }) => path === SEARCH_PATH).length;
}

describe('the action', () => {
  it('is absent when the server has no lyrics', async () => {
    await typeLine({ lyricsBySongId: {} });

    expect(screen.queryByRole('button', { name: 'Search lyrics' })).toBeNull();
  });

  it('appears when lyrics are imported', async () => {
    const { catalog, services } = await typeLine({ lyricsBySongId: {} });
    catalog.lyricsBySongId[TJ_DUET.id] = LINE;

    act(() => services.catalogUpdates.announceCatalog(catalog.getMeta()));
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Search lyrics' })).toBeOnTheScreen();
  });

  it('also ends a list of results', async () => {
    await typeLine();

    await typeText('Search songs', '잔소리');

    expect(screen.getByRole('button', { name: 'Search lyrics' })).toBeOnTheScreen();
  });
});

it('sends nothing before the tap', async () => {
  expect(countSearches(await typeLine())).toBe(0);
});

it('shows the matching line with its match highlighted', async () => {
  await typeLine();

  await pressButton('Search lyrics');

  expect(getSongRowLabels()).toEqual([`잔소리, 아이유, TJ 32663, ${LINE}`]);
  expect(screen.getByTestId('highlight')).toHaveTextContent('고개로');
});

it("shows the selected brand's number, or else the brand that has the song", async () => {
  const lyricsBySongId = { [TJ_DUET.id]: LINE, [TJ_ONLY_DUET.id]: LINE };
  await typeLine({ lyricsBySongId, settings: { selectedBrand: 'KY' } });

  await pressButton('Search lyrics');

  expect(getSongRowLabels()).toEqual([
    `잔소리, 아이유, KY 47016, ${LINE}`,
    `썸, 소유, TJ 38010, ${LINE}`,
  ]);
});

it('says so when no lyrics match', async () => {
  await typeLine({ lyricsBySongId: { [TJ_DUET.id]: '도라지 도라지' } });

  await pressButton('Search lyrics');

  expect(screen.getByText('No matching lyrics')).toBeOnTheScreen();
});

it.each([
  [422, 'Lyric search takes 3 to 100 characters.'],
  [429, 'Too many lyric searches'],
  [500, "Couldn't search the lyrics"],
])('explains status=%i with "%s"', async (status, expectedText) => {
  const { api } = await typeLine();
  api.addRoute('POST', SEARCH_PATH, () => createErrorResponse(status, 'error'));

  await pressButton('Search lyrics');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the results after Retry', async () => {
  const { api } = await typeLine();
  const removeRoute = api.addRoute('POST', SEARCH_PATH, () => createErrorResponse(500, 'error'));
  await pressButton('Search lyrics');
  removeRoute();

  await pressButton('Retry');

  expect(getSongRowLabels()).toHaveLength(1);
});

describe('offline', () => {
  async function searchOffline(): Promise<TestEnvironment> {
    const environment = await typeLine();
    await changeConnection(environment, false);
    await pressButton('Search lyrics');
    return environment;
  }

  it('asks for a connection', async () => {
    await searchOffline();

    expect(screen.getByText('Lyric search needs a connection')).toBeOnTheScreen();
  });

  it('searches once the connection returns', async () => {
    await changeConnection(await searchOffline(), true);

    expect(getSongRowLabels()).toHaveLength(1);
  });

  it('sends nothing later if the user has left', async () => {
    const environment = await searchOffline();
    await pressButton('Edit search');

    await changeConnection(environment, true);

    expect(countSearches(environment)).toBe(0);
  });
});
