import { ShareSongButton } from '../../../src/ui/favorites/ShareSongButton';
import { LINKED_TJ_SONG } from '../../favorites/sample-collection';
import { pressButton, renderWithProviders } from '../../support/render-app';
import { createFavoritesEnvironment } from './render-favorites';

it('shares the song with the number of each brand', async () => {
  const { services } = await renderWithProviders(
    <ShareSongButton song={LINKED_TJ_SONG} />,
    await createFavoritesEnvironment(),
  );

  await pressButton('Share song');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    '밤편지 · 아이유 (TJ 48879, KY 49492)',
  );
});
