import { screen } from '@testing-library/react-native';

import type { TextRange } from '../../../src/search/text-range';
import { SongTitle } from '../../../src/ui/components/SongTitle';
import { renderWithProviders } from '../../support/render-app';

async function renderTitle(title: string, ranges?: TextRange[]): Promise<void> {
  await renderWithProviders(
    <SongTitle title={title} ranges={ranges} variant="title" suffixVariant="caption" />,
  );
}

it('sets a parenthesized suffix in the suffix variant', async () => {
  await renderTitle('응급실(쾌걸춘향OST)');

  expect(screen.getByText('(쾌걸춘향OST)')).toHaveStyle({ fontSize: 13 });
});

it('does not treat a leading parenthesis as a suffix', async () => {
  await renderTitle('(Everything I Do) I Do It For You');

  expect(screen.getByText('(Everything I Do) I Do It For You')).toHaveStyle({ fontSize: 16 });
});

it('highlights a match that spans the name and the suffix', async () => {
  await renderTitle('응급실(쾌걸춘향OST)', [{ start: 1, end: 6 }]);

  const highlights = screen.getAllByTestId('highlight').map(text => text.props.children);

  expect(highlights).toEqual(['급실', '(쾌걸']);
});
