import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useDateFormatter } from '../../src/i18n/use-date-formatter';
import { AppText } from '../../src/ui/components/AppText';
import { changeAppState } from '../support/change-app-state';
import { renderWithProviders } from '../support/render-app';

const EVENING = new Date(2027, 0, 9, 21, 12);

function Timestamp(): ReactNode {
  return <AppText>{useDateFormatter().formatDateAndTime(EVENING.toISOString())}</AppText>;
}

it('replaces "today" with the date when the app returns on a later day', async () => {
  jest.setSystemTime(EVENING);
  await renderWithProviders(<Timestamp />);
  await changeAppState('background');

  jest.setSystemTime(new Date(2027, 0, 12));
  await changeAppState('active');

  expect(screen.getByText('Jan 9, 2027, 9:12 PM')).toBeOnTheScreen();
});
