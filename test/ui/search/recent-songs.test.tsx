import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../support/render-app';

async function renderSearch() {
  const environment = await renderApp();
  await openTab('Search');
  return environment;
}

/** Leaves each of `queries` standing in turn, and then empties the field. */
async function readResults(...queries: string[]): Promise<void> {
  for (const query of queries) {
    await typeText('Search songs', query);
    await advanceTime(2_000);
  }
  await typeText('Search songs', '');
}

function expectRecentItems(expectedQueries: string[], expectedTitles: string[]): void {
  const chips = screen.queryAllByTestId('recent-search');
  expect(chips).toHaveLength(expectedQueries.length);
  chips.forEach((chip, index) => expect(chip).toHaveTextContent(expectedQueries[index]!));
  expect(getSongRowLabels().map(label => label.replace(/,.*/, ''))).toEqual(expectedTitles);
}

it('records a query that was left standing, with its first song', async () => {
  await renderSearch();

  await readResults('ㅇㄱㅅ', '밤편');

  expectRecentItems(['밤편', 'ㅇㄱㅅ'], ['밤편지', '응급실']);
});

it('does not record a query that was replaced at once', async () => {
  await renderSearch();

  await typeText('Search songs', '밤편지');
  await readResults();

  expectRecentItems([], []);
});

it('does not record a query without results', async () => {
  await renderSearch();

  await readResults('zzzzzz');

  expectRecentItems([], []);
});

it('records no song for an artist', async () => {
  await renderSearch();

  await readResults('아이유');

  expectRecentItems(['아이유'], []);
});

it('replaces what a pause in typing recorded', async () => {
  await renderSearch();

  await readResults('ㅇ', '응그', '응급실');

  expectRecentItems(['응급실'], ['응급실']);
});

it('ignores a pause while the query is being deleted', async () => {
  await renderSearch();

  await readResults('응급실', '응');

  expectRecentItems(['응급실'], ['응급실']);
});

it('records the song that was opened, and not the first one', async () => {
  await renderSearch();
  await typeText('Search songs', 'ㅇ');
  await advanceTime(2_000);

  await openSong('좋은 날');
  await pressButton('Back');
  await readResults();

  expectRecentItems(['ㅇ'], ['좋은 날']);
});

it("shows the selected brand's number after a restart", async () => {
  const environment = await renderSearch();
  await readResults('밤편지');

  await pressControl('radio', 'KY');
  await restartApp(environment);

  expect(getSongRowLabels()).toEqual(['밤편지, 아이유, KY 50001']);
});

it('clears the songs with the queries', async () => {
  await renderSearch();
  await readResults('밤편지');

  await pressButton('Clear');

  expectRecentItems([], []);
});

it('brings back cleared searches and songs on Undo', async () => {
  await renderSearch();
  await readResults('밤편지');
  await pressButton('Clear');

  await pressButton('Undo');

  expectRecentItems(['밤편지'], ['밤편지']);
});
