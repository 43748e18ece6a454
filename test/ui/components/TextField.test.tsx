import { screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { TextField } from '../../../src/ui/components/TextField';
import { renderWithProviders } from '../../support/render-app';

it('passes autoFocus to the native field only on iOS', async () => {
  await renderWithProviders(<TextField label="Name" autoFocus />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
});

it('focuses an autoFocus field after mounting only on Android', async () => {
  const inputRef = createRef<TextInput>();
  jest.clearAllMocks();

  await renderWithProviders(<TextField ref={inputRef} label="Name" autoFocus />);

  expect(inputRef.current?.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
