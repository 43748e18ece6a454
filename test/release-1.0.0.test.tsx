// Launches the app on what release 1.0.0 stored, as after an update.

import { screen, within } from '@testing-library/react-native';

import { zBackupBlob } from '../src/api/generated/zod.gen';
import { EMAIL } from './account/create-account-fixture';
import backup from './fixtures/release-1.0.0/backup.json';
import phoneStorage from './fixtures/release-1.0.0/phone-storage.json';
import { createTestEnvironment, type TestEnvironment } from './support/create-test-environment';
import { readStoredCollection } from './support/read-stored-collection';
import { getSongRowLabels, openSong, openTab, pressButton, renderApp } from './support/render-app';
import { completeSignIn } from './ui/account/render-account-section';
import { getFolderRowLabels, openFolder } from './ui/favorites/render-favorites';

const FOLDER_LABELS = ['Unsorted, 2 songs', '발라드, 3 songs', 'Duets 🎤, 2 songs'];

async function launchOffline(
  values: Record<string, string> = phoneStorage,
): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  environment.setOnline(false);
  await environment.services.keyValueStorage.setMany(values);
  return renderApp(environment);
}

async function launchAtFolder(folderName: string): Promise<void> {
  await launchOffline();
  await openTab('Favorites');
  await openFolder(folderName);
}

describe('the favorites', () => {
  it('have their folders in order', async () => {
    await launchOffline();

    await openTab('Favorites');

    expect(getFolderRowLabels()).toEqual(FOLDER_LABELS);
  });

  it.each([
    [
      'Unsorted',
      ['아리랑, 경기도민요, TJ 1', expect.stringMatching(/^내 ?손을 ?잡아.*, IU, TJ 33962$/)],
    ],
    [
      '발라드',
      [
        '야생화, 박효신, TJ 38263, no longer in catalog',
        '밤편지, IU, TJ 48879, Key −2, 2절은 간주 점프',
        expect.stringMatching(/^응급실.*, TJ 14515, Key \+1$/),
      ],
    ],
    [
      'Duets 🎤',
      [
        '밤편지, IU, TJ 48879, Key −2, 2절은 간주 점프',
        expect.stringMatching(/^All For You.*, TJ 35774$/),
      ],
    ],
  ])('have the order, keys and memos of %s', async (folderName, expectedLabels) => {
    await launchAtFolder(folderName);

    expect(getSongRowLabels()).toEqual(expectedLabels);
  });

  it('have their saved videos', async () => {
    await launchAtFolder('발라드');

    await openSong('밤편지');

    expect(screen.getAllByText(/^밤편지 IU .*노래방$/).map(title => title.props.children)).toEqual([
      '밤편지 IU 노래방',
      '밤편지 IU 남자키 (-5) 노래방',
    ]);
  });

  it('have their pinned lyrics after the cached ones expired', async () => {
    jest.setSystemTime(new Date('2028-01-01'));
    await launchAtFolder('Unsorted');

    await openSong('아리랑');

    expect(screen.getByText(/아리랑 고개로 넘어간다/)).toBeOnTheScreen();
  });

  it('keep every field of every record', async () => {
    const recordedFavorites = Object.entries(phoneStorage)
      .filter(([key]) => key.startsWith('favorites/shards/'))
      .flatMap(([, text]) => JSON.parse(text).value)
      .sort((first, second) => first.sortOrder - second.sortOrder);

    const { favorites } = await readStoredCollection(await launchOffline());

    expect(favorites).toMatchObject(recordedFavorites);
  });

  it('come back from a recovery key', async () => {
    await launchOffline({
      ...phoneStorage,
      'favorites/shards/317': '{"schemaVersion":1,"value":[]}',
      'recovery/2027-01-11T00:00:00.000Z/favorites/shards/317': phoneStorage[
        'favorites/shards/317'
      ].replace('"value":[', '"value":[{"id":7},'),
    });

    await openTab('Favorites');

    expect(getFolderRowLabels()).toEqual(FOLDER_LABELS);
  });
});

describe('the settings', () => {
  async function launchAtSettings(): Promise<void> {
    await launchOffline();
    await openTab('Settings');
  }

  it('keep the text size', async () => {
    await launchAtSettings();

    expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  });

  it.each([
    ['account', 'singer@example.com'],
    ['time of the last backup', /^Backed up /],
    ['purchase', 'Ads removed'],
  ])('keep the %s', async (_name, expectedText) => {
    await launchAtSettings();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keep the recent searches', async () => {
    await launchOffline();

    await openTab('Search');

    expect(
      screen.getAllByTestId('recent-search').map(row => within(row).getByText(/./).props.children),
    ).toEqual(['ㅂㅍㅈ', '아이유']);
  });

  it('list no damaged data', async () => {
    await launchAtSettings();

    expect(screen.queryByText('Damaged data')).toBeNull();
  });
});

it('restores the backup whole on a new phone', async () => {
  const environment = await renderApp(createTestEnvironment({ songs: [] }));
  environment.accounts.backupsByEmail.set(EMAIL, zBackupBlob.parse(backup));
  await openTab('Settings');
  await pressButton('Restore');
  await completeSignIn(environment);

  await pressButton('Replace');

  expect(await readStoredCollection(environment)).toMatchObject({
    folders: backup.folders,
    favorites: backup.favorites,
  });
});
