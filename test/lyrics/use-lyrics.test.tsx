import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useLyrics } from '../../src/lyrics/use-lyrics';
import { AppText } from '../../src/ui/components/AppText';
import { createTestEnvironment, type TestEnvironment } from '../support/create-test-environment';
import { changeConnection, renderWithProviders } from '../support/render-app';
import { ARIRANG } from './lyrics-fixture';

function Lyrics(): ReactNode {
  const state = useLyrics(ARIRANG);
  return <AppText>{state.status === 'available' ? state.lyrics : state.status}</AppText>;
}

function renderLyricsOffline(): Promise<TestEnvironment> {
  const environment = createTestEnvironment({ lyricsBySongId: { 'tj-1': '아리랑' } });
  environment.setOnline(false);
  return renderWithProviders(<Lyrics />, environment);
}

describe('useLyrics', () => {
  it('needs a connection for lyrics that are not stored', async () => {
    await renderLyricsOffline();

    expect(screen.getByText('needs_connection')).toBeVisible();
  });

  it('loads the lyrics when the connection returns', async () => {
    const environment = await renderLyricsOffline();

    await changeConnection(environment, true);

    expect(screen.getByText('아리랑')).toBeVisible();
  });
});
