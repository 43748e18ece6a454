import { fireEvent, render, screen } from '@testing-library/react-native';

import { Artwork } from '../../../src/ui/components/Artwork';
import { buildSong } from '../../support/build-song';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderFailedImage(): void {
  render(<Artwork song={buildSong({ artworkUrl: 'https://images.test/broken.jpg' })} />);
  fireEvent(screen.getByTestId('artwork-image', INCLUDE_HIDDEN), 'error');
}

it('removes an image that fails to load', () => {
  renderFailedImage();

  expect(screen.queryByTestId('artwork-image', INCLUDE_HIDDEN)).toBeNull();
});

it("loads another song's image in a recycled row", () => {
  renderFailedImage();

  screen.rerender(<Artwork song={buildSong({ artworkUrl: 'https://images.test/cover.jpg' })} />);

  expect(screen.getByTestId('artwork-image', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
