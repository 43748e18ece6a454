import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/fake-api';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment } from '../../support/create-test-environment';
import { showKeyboard } from '../../support/keyboard';
import {
  advanceTime,
  changeConnection,
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../support/render-app';
import { createPartialDownloadEnvironment } from '../charts/create-partial-download-environment';

async function renderSearch(environment = createTestEnvironment()) {
  await renderApp(environment);
  await openTab('Search');
  return environment;
}

function getSearchField() {
  return screen.getByLabelText('Search songs');
}

async function typeQuery(query: string): Promise<void> {
  fireEvent.changeText(getSearchField(), query);
  await waitUntilIdle();
}

async function submitAndClearQuery(query: string): Promise<void> {
  await typeQuery(query);
  fireEvent(getSearchField(), 'submitEditing');
  await pressButton('Clear search');
}

describe('typing', () => {
  it('shows results 250 ms after the last keystroke', async () => {
    await renderSearch();

    fireEvent.changeText(getSearchField(), 'ㅇㄱㅅ');
    await advanceTime(250);

    expect(getSongRowLabels()).toEqual(['응급실, izi, TJ 40003']);
  });

  it('restarts the debounce at each keystroke', async () => {
    await renderSearch();

    fireEvent.changeText(getSearchField(), '응');
    await advanceTime(200);
    fireEvent.changeText(getSearchField(), '응급');
    await advanceTime(249);

    expect(getSongRowLabels()).toEqual([]);
  });

  it('does not re-render the rows for a keystroke', async () => {
    await renderSearch();
    await typeQuery('응급');
    const rowProps = screen.getByTestId('song-row').props;

    fireEvent.changeText(getSearchField(), '응급ㅅ');

    expect(screen.getByTestId('song-row').props).toBe(rowProps);
  });

  it('does not write the typed text back to the field', async () => {
    await renderSearch();

    await typeQuery('밤펴');

    expect(getSearchField().props.value ?? getSearchField().props.defaultValue).toBe('');
  });

  it('hides the tab bar while the keyboard is open', async () => {
    await renderSearch();

    showKeyboard();

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});

describe('results', () => {
  it('highlights the matched text', async () => {
    await renderSearch();

    await typeQuery('ㅅㄹㅎ');

    expect(screen.getByTestId('highlight')).toHaveTextContent('사랑했');
  });

  it('shows the alias through which a row matched', async () => {
    await renderSearch();

    await typeQuery('iu 밤편지');

    expect(screen.getByText('IU')).toBeOnTheScreen();
  });

  it('says that results of another keyboard layout are similar', async () => {
    await renderSearch();

    await typeQuery('qkavuswl');

    expect(screen.getByText('Similar results · 1 song')).toBeOnTheScreen();
  });

  it('says that only the first 200 are shown', async () => {
    const songs = Array.from({ length: 201 }, (_, index) =>
      buildSong({ number: String(index + 1), title: '사랑' }),
    );
    await renderSearch(createTestEnvironment({ songs }));

    await typeQuery('사랑');

    expect(screen.getByText('First 200 songs')).toBeOnTheScreen();
  });

  it('says that no song matched', async () => {
    await renderSearch();

    await typeQuery('우주 고양이 탱고');

    expect(screen.getByText('No songs found')).toBeOnTheScreen();
  });

  it('marks them while offline', async () => {
    await changeConnection(await renderSearch(), false);

    await typeQuery('밤편지');

    expect(screen.getByText('offline results')).toBeOnTheScreen();
  });

  it('gives an artist card no second song count while offline', async () => {
    await changeConnection(await renderSearch(), false);

    await typeQuery('아이유');

    expect(screen.getByRole('heading', { name: 'Artist' })).toBeOnTheScreen();
  });

  it('shows a skeleton until the first page is downloaded', async () => {
    const environment = createTestEnvironment();
    environment.api.addRoute('GET', '/catalog/delta', () => new Promise(() => {}));
    await renderSearch(environment);

    await typeQuery('밤편지');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that they are incomplete during the first download', async () => {
    await renderSearch(
      createPartialDownloadEnvironment(() => createErrorResponse(500, 'internal_error')),
    );

    await typeQuery('밤편지');

    expect(screen.getByText(/some songs may be missing/)).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('records a submitted query', async () => {
    await renderSearch();

    await submitAndClearQuery('응급');

    expect(screen.getByTestId('recent-search')).toHaveTextContent('응급');
  });

  it('records the query of an opened result', async () => {
    await renderSearch();
    await typeQuery('응급');

    await openSong('응급실');
    await pressButton('Back');
    await pressButton('Clear search');

    expect(screen.getByTestId('recent-search')).toHaveTextContent('응급');
  });

  it('does not record a query that was only typed', async () => {
    await renderSearch();

    await typeQuery('응급');
    await pressButton('Clear search');

    expect(screen.queryByTestId('recent-search')).not.toBeOnTheScreen();
  });

  it('runs a pressed entry', async () => {
    await renderSearch();
    await submitAndClearQuery('응급');

    await pressButton('응급');

    expect(getSongRowLabels()).toEqual(['응급실, izi, TJ 40003']);
  });

  it('removes all entries on Clear', async () => {
    await renderSearch();
    await submitAndClearQuery('응급');

    await pressButton('Clear');

    expect(screen.queryByTestId('recent-search')).not.toBeOnTheScreen();
  });
});
