import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useCatalog } from '../../src/catalog/CatalogProvider';
import { AppText } from '../../src/ui/components/AppText';
import { createErrorResponse, createJsonResponse } from '../fakes/fake-api';
import { changeAppState } from '../support/change-app-state';
import { createTestEnvironment, type TestEnvironment } from '../support/create-test-environment';
import {
  advanceTime,
  changeConnection,
  renderWithProviders,
  waitUntilIdle,
} from '../support/render-app';
import { buildSongs } from './catalog-fixture';

const HOUR_MS = 60 * 60 * 1_000;

function SongCount(): ReactNode {
  return <AppText>{`${useCatalog(state => state.catalog?.summary.songCount)} songs`}</AppText>;
}

function renderSongCount(environment = createTestEnvironment({ songs: buildSongs(2) })) {
  return renderWithProviders(<SongCount />, environment);
}

function countChecks({ api }: TestEnvironment): number {
  return api.requests.filter(({ path }) => path === '/catalog/meta').length;
}

describe('the version check', () => {
  it('runs at every launch', async () => {
    const environment = await renderSongCount();
    screen.unmount();

    await renderSongCount(environment);

    expect(countChecks(environment)).toBe(2);
  });

  it('follows an offline launch when the connection returns', async () => {
    const environment = await renderSongCount();
    screen.unmount();
    environment.setOnline(false);
    await renderSongCount(environment);

    await changeConnection(environment, true);

    expect(countChecks(environment)).toBe(2);
  });

  it('is not repeated after a short loss of the connection', async () => {
    const environment = await renderSongCount();

    await changeConnection(environment, false);
    await changeConnection(environment, true);

    expect(countChecks(environment)).toBe(1);
  });

  it.each([
    { elapsedHours: 23, expectedCount: 1 },
    { elapsedHours: 24, expectedCount: 2 },
    { elapsedHours: -1, expectedCount: 2 },
  ])(
    'has run $expectedCount times after the clock moves $elapsedHours hours in the background',
    async ({ elapsedHours, expectedCount }) => {
      const environment = await renderSongCount();
      await changeAppState('background');
      jest.setSystemTime(Date.now() + elapsedHours * HOUR_MS);

      await changeAppState('active');

      expect(countChecks(environment)).toBe(expectedCount);
    },
  );
});

it('stops a download when it is unmounted', async () => {
  const environment = createTestEnvironment({ songs: buildSongs(2) });
  let sendMeta = (): void => {};
  environment.api.addRoute('GET', '/catalog/meta', async () => {
    await new Promise<void>(resolve => (sendMeta = resolve));
    return createJsonResponse(environment.catalog.getMeta());
  });
  await renderSongCount(environment);

  screen.unmount();
  sendMeta();
  await waitUntilIdle();

  expect(environment.services.keyValueStorage.values.has('cache/catalog/manifest')).toBe(false);
});

describe('live updates', () => {
  it('download an announced version', async () => {
    const { catalog, services } = await renderSongCount();
    catalog.publishSongs(buildSongs(3));

    services.catalogUpdates.announceCatalog(catalog.getMeta());
    await waitUntilIdle();

    expect(screen.getByText('3 songs')).toBeVisible();
  });

  it('download a version that is announced during a check', async () => {
    const environment = await renderSongCount();
    const { api, catalog, services } = environment;
    screen.unmount();
    const removeRoute = api.addRoute('GET', '/catalog/meta', () => {
      removeRoute();
      const outdatedResponse = createJsonResponse(catalog.getMeta());
      catalog.publishSongs(buildSongs(3));
      services.catalogUpdates.announceCatalog(catalog.getMeta());
      return outdatedResponse;
    });

    await renderSongCount(environment);

    expect(screen.getByText('3 songs')).toBeVisible();
  });

  it('cause no request for the stored version', async () => {
    const environment = await renderSongCount();

    environment.services.catalogUpdates.announceCatalog(environment.catalog.getMeta());
    await waitUntilIdle();

    expect(countChecks(environment)).toBe(1);
  });

  it('are connected only in the foreground', async () => {
    const { catalogUpdates } = (await renderSongCount()).services;

    await changeAppState('background');
    expect(catalogUpdates.isConnected()).toBe(false);

    await changeAppState('active');
    expect(catalogUpdates.isConnected()).toBe(true);
  });

  it('are disconnected while offline', async () => {
    const environment = await renderSongCount();

    await changeConnection(environment, false);

    expect(environment.services.catalogUpdates.isConnected()).toBe(false);
  });
});

describe('a first download that fails while online', () => {
  function createFailingEnvironment() {
    const environment = createTestEnvironment({ songs: buildSongs(5), pageSize: 2 });
    const restoreServer = environment.api.addRoute('GET', '/catalog/delta', () =>
      createErrorResponse(500, 'internal_error'),
    );
    return { environment, restoreServer };
  }

  it('resumes without the user', async () => {
    const { environment, restoreServer } = createFailingEnvironment();
    await renderSongCount(environment);

    restoreServer();
    await advanceTime(5_000);

    expect(screen.getByText('5 songs')).toBeVisible();
  });

  it('waits longer after each failure', async () => {
    const { environment } = createFailingEnvironment();
    await renderSongCount(environment);

    await advanceTime(10 * 60_000);

    expect(countChecks(environment)).toBeLessThan(15);
  });

  it('is not retried in the background', async () => {
    const { environment } = createFailingEnvironment();
    await renderSongCount(environment);
    await changeAppState('background');
    const checkCount = countChecks(environment);

    await advanceTime(60_000);

    expect(countChecks(environment)).toBe(checkCount);
  });
});
