import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '../../../src/ui/components/Button';
import { Sheet } from '../../../src/ui/components/Sheet';
import { showToast } from '../../../src/ui/components/show-toast';
import { pressButton, renderWithProviders, waitUntilIdle } from '../../support/render-app';

function TwoSheets() {
  const [openSheet, setOpenSheet] = useState<'first' | 'second' | null>('first');

  function closeWithToast(): void {
    setOpenSheet(null);
    showToast({ message: 'Saved', icon: Check });
  }

  return (
    <>
      <Sheet isVisible={openSheet === 'first'} title="First" onClose={() => setOpenSheet(null)}>
        <Button label="Next" onPress={() => setOpenSheet('second')} />
        <Button label="Save" onPress={closeWithToast} />
      </Sheet>
      <Sheet isVisible={openSheet === 'second'} title="Second" onClose={() => setOpenSheet(null)} />
    </>
  );
}

it('is not presented from an unfocused screen', async () => {
  const Tab = createBottomTabNavigator();

  await renderWithProviders(
    <Tab.Navigator tabBar={() => null} screenOptions={{ lazy: false, headerShown: false }}>
      <Tab.Screen name="Focused">{() => null}</Tab.Screen>
      <Tab.Screen name="Unfocused" component={TwoSheets} />
    </Tab.Navigator>,
  );

  expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
});

it('closes when the scrim is pressed', async () => {
  await renderWithProviders(<TwoSheets />);

  await pressButton('Close');

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('closes on the Android back button', async () => {
  await renderWithProviders(<TwoSheets />);

  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await waitUntilIdle();

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('does not present a sheet while another is closing', async () => {
  await renderWithProviders(<TwoSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
});

it('presents a waiting sheet once the other has closed', async () => {
  await renderWithProviders(<TwoSheets />);

  await pressButton('Next');

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

it('dismisses a toast when it is pressed', async () => {
  await renderWithProviders(<TwoSheets />);
  await pressButton('Save');

  fireEvent.press(screen.getByText('Saved'));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('keeps a toast that was shown as the sheet closed', async () => {
  await renderWithProviders(<TwoSheets />);

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
