import { Share } from 'react-native';

import { systemShareSheet } from '../../src/platform/share-sheet';

it('passes the text to the system share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemShareSheet.shareText('밤편지');

  expect(shareSpy).toHaveBeenCalledWith({ message: '밤편지' });
});
