import { fireEventAsync, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openStudentSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { Avatar } from './Avatar';

const queryInitials = () => screen.queryByText('AO', { includeHiddenElements: true });

it('shows the initials only until the photo has loaded', async () => {
  const { session, device } = await openStudentSession();
  device.setNetwork('offline');
  await renderComponent(<Avatar person={{ fullName: 'Amara Okafor', photoKey: 'a1' }} />, session);
  expect(queryInitials()).toBeOnTheScreen();

  await fireEventAsync(screen.UNSAFE_getByType(Image), 'load');

  expect(queryInitials()).toBeNull();
});
