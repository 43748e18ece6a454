import { screen } from '@testing-library/react-native';

import { HISTORY_FORMAT } from '../../../src/history/history-store';
import { QUEUE_FORMAT } from '../../../src/queue/queue-store';
import { createSavedSong } from '../../../src/songs/saved-song';
import { serializeAllDocuments } from '../../../src/storage/collection-format';
import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { serializeCollection } from '../../favorites/seed-favorites';
import { buildHistory } from '../../history/build-history';
import { buildQueue } from '../../queue/build-queue';
import { openTab, pressButton, pressControl, restartApp } from '../../support/render-app';
import { BALLAD, getPickedNumber, KY_DUET, renderSearchTab, TJ_DUET } from './render-browse';

const NONE_LEFT = 'No more picks tonight';

beforeEach(() => jest.setSystemTime(new Date(2027, 2, 1, 22)));

it('suggests a popular song to a new user', async () => {
  await renderSearchTab();

  await pressButton('Pick for me');

  expect(screen.getByText('A popular karaoke song')).toBeOnTheScreen();
});

it('says when a suggested favorite was last sung', async () => {
  const storageEntries = {
    ...serializeCollection(buildCollection({ favorites: [buildFavorite({ song: BALLAD })] })),
    ...serializeAllDocuments(HISTORY_FORMAT, buildHistory([BALLAD, new Date(2027, 0, 8, 21)])),
  };
  await renderSearchTab({ storageEntries });

  await pressButton('Pick for me');

  expect(screen.getByText("A favorite you haven't sung since Jan 8, 2027")).toBeOnTheScreen();
});

it('suggests each song once, and then says that none is left', async () => {
  await renderSearchTab();
  await pressButton('Pick for me');
  const numbers: (string | undefined)[] = [];

  while (!screen.queryByText(NONE_LEFT) && numbers.length < 4) {
    numbers.push(getPickedNumber());
    await pressButton('Pick again');
  }

  expect(numbers.sort()).toEqual(['11491', '32663', '38010']);
});

describe('after a pick', () => {
  async function pickOnlySong() {
    const environment = await renderSearchTab({ songs: [TJ_DUET, KY_DUET], lists: [] });
    await pressButton('Pick for me');
    return environment;
  }

  it.each([
    ['does not repeat it at 5:59 a.m.', new Date(2027, 2, 2, 5, 59), undefined],
    ['can repeat it on the next night', new Date(2027, 2, 2, 6), '32663'],
  ])('a restarted app %s', async (_description, time, expectedNumber) => {
    const environment = await pickOnlySong();
    jest.setSystemTime(time);
    await restartApp(environment);
    await openTab('Search');

    await pressButton('Pick for me');

    expect(getPickedNumber()).toBe(expectedNumber);
  });

  it('the other brand does not repeat it', async () => {
    await pickOnlySong();
    await pressButton('Add to queue');
    await pressButton('Undo');
    await pressControl('radio', 'KY');

    await pressButton('Pick for me');

    expect(screen.getByText(NONE_LEFT)).toBeOnTheScreen();
  });

  it('Add to queue queues it', async () => {
    await pickOnlySong();

    await pressButton('Add to queue');

    expect(screen.getByText('Queued “잔소리”')).toBeOnTheScreen();
  });
});

it("does not suggest a song that waits in a friend's queue", async () => {
  const entries = [{ id: 'entry', song: createSavedSong(BALLAD), singerName: '민지' }];
  const storageEntries = serializeAllDocuments(QUEUE_FORMAT, { ...buildQueue(), entries });
  await renderSearchTab({ songs: [BALLAD], lists: [], storageEntries });

  await pressButton('Pick for me');

  expect(screen.getByText(NONE_LEFT)).toBeOnTheScreen();
});
