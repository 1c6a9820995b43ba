import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { expoSharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file by its percent-encoded file:// URI', async () => {
  await expoSharing.shareFile({ path: 'shared/50% #3 é.pdf', mime: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///mock/document/shared/50%25%20%233%20%C3%A9.pdf',
    { mimeType: 'application/pdf' },
  );
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoSharing.shareText('Let it hang.');

  expect(share).toHaveBeenCalledWith({ message: 'Let it hang.' });
});

it('copies text to the clipboard', async () => {
  await expoSharing.copyText('Let it hang.');

  expect(setStringAsync).toHaveBeenCalledWith('Let it hang.');
});
