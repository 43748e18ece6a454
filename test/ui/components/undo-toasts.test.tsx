import { act, fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';

import { showToast } from '../../../src/ui/components/show-toast';
import { advanceTime, pressButton, renderWithProviders } from '../../support/render-app';

const onUndo = jest.fn();

function showUndoToast(message: string): void {
  act(() => showToast({ icon: Check, message, onUndo: () => onUndo(message) }));
}

beforeEach(async () => {
  onUndo.mockClear();
  await renderWithProviders(null);
  showUndoToast('first');
  showUndoToast('second');
});

it('undoes quick edits one at a time, the latest first', async () => {
  await pressButton('Undo');
  await pressButton('Undo');

  expect(onUndo.mock.calls).toEqual([['second'], ['first']]);
});

it('says that an earlier edit can be undone too', () => {
  expect(screen.getByText('1 more to undo')).toBeOnTheScreen();
});

it('offers no second Undo to a double tap', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await advanceTime(300);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('forgets the earlier edits when the latest toast expires', async () => {
  await advanceTime(7_100);
  showUndoToast('third');

  await pressButton('Undo');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('offers Undo again after a message that replaced it', async () => {
  act(() => showToast({ icon: Check, message: 'Limit reached' }));

  await advanceTime(4_000);

  expect(screen.getByText('second')).toBeOnTheScreen();
});
