import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { openTab, renderApp } from '../../support/render-app';

it('keeps the back gesture at the screen edge in the root and favorites stacks', async () => {
  await renderApp();

  await openTab('Favorites');

  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stackItems.map(item => item.props.fullScreenSwipeEnabled)).toEqual([false, false]);
});
