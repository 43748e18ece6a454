import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../fakes/fake-api';
import releasedStorage from '../../fixtures/release-1.0.0/phone-storage.json';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment } from '../../support/create-test-environment';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../support/render-app';
import { createPartialDownloadEnvironment } from '../charts/create-partial-download-environment';

const EPIK_HIGH = { id: '에픽하이', name: '에픽하이', aliases: ['Epik High', '에픽'] };
const YOUNHA = { id: '윤하', name: '윤하', readings: ['유나'] };
const UMBRELLA = {
  title: '우산',
  artist: '에픽하이(Feat.윤하)',
  artistAliases: ['Epik High'],
  performers: [EPIK_HIGH, { ...YOUNHA, isGuest: true }],
  workId: 'umbrella',
};
const SONGS = [
  buildSong({ ...UMBRELLA, number: '19484', popularity: 800, chartTags: ['new'], newRank: 1 }),
  buildSong({
    ...UMBRELLA,
    number: '62100',
    title: '우산 MR',
    mainTitle: '우산',
    versionLabel: 'MR',
  }),
  buildSong({ number: '81998', title: '사건의 지평선', artist: '윤하', popularity: 900 }),
  buildSong({
    number: '300',
    title: '나비',
    artist: '윤하(밴드)',
    performers: [{ id: '윤하(밴드)', name: '윤하' }],
  }),
];

async function openUmbrella(): Promise<void> {
  await renderApp(createTestEnvironment({ songs: SONGS }));
  await openSong('우산');
}

function getMachineNumbers(): string[] {
  return screen.getAllByTestId('machine-number').map(text => text.props.children);
}

describe('performers', () => {
  it('show a true alias, and no nickname or reading', async () => {
    await openUmbrella();

    const [lead, guest] = screen.getAllByTestId('artist-link');

    expect(lead).toHaveTextContent('에픽하이 · Epik High');
    expect(guest).toHaveTextContent('윤하');
  });

  it("open a guest's songs, best known first and without a namesake's", async () => {
    await openUmbrella();

    await pressButton('윤하');

    expect(getSongRowLabels()).toEqual([
      '사건의 지평선, 윤하, TJ 81998',
      '우산, 에픽하이, 윤하, TJ 19484',
      '우산, MR, 에픽하이, 윤하, TJ 62100',
    ]);
  });

  it('open a list that can be filtered by initials', async () => {
    await openUmbrella();
    await pressButton('윤하');

    await typeText('Filter songs', 'ㅅㄱㅇ');

    expect(getSongRowLabels()).toEqual(['사건의 지평선, 윤하, TJ 81998']);
  });

  it('open a list that is marked while the download is incomplete', async () => {
    await renderApp(
      createPartialDownloadEnvironment(() => createErrorResponse(500, 'internal_error')),
    );
    await openSong('밤편지');

    await pressButton('아이유 · IU');

    expect(screen.getByText(/TJ · 1 song so far/)).toBeOnTheScreen();
    expect(screen.getByText(/some songs may be missing/)).toBeOnTheScreen();
  });

  it('open a list from the catalog of release 1.0.0', async () => {
    const environment = createTestEnvironment();
    await environment.services.keyValueStorage.setMany({ ...releasedStorage, settings: '' });
    environment.setOnline(false);
    await renderApp(environment);
    await openTab('Search');
    await typeText('Search songs', '48879');
    await openSong('밤편지');

    await pressButton('IU · 아이유');

    expect(getSongRowLabels()).toContainEqual(expect.stringContaining('밤편지, IU, TJ 48879'));
  });
});

describe('other versions', () => {
  it('are listed with their label and number', async () => {
    await openUmbrella();

    expect(screen.getByTestId('song-row')).toHaveTextContent('MR62100');
  });

  it('open their own Song Detail', async () => {
    await openUmbrella();

    await openSong('우산, MR');

    expect(getMachineNumbers()).toEqual(['62100', '19484']);
  });

  it('return to the first song on Back', async () => {
    await openUmbrella();
    await openSong('우산, MR');

    await pressButton('Back');

    expect(getMachineNumbers()).toEqual(['19484', '62100']);
  });
});
