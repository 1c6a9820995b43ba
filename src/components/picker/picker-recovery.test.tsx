import '@/i18n/i18n';
import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text } from 'react-native';
import { useInterruptedNavigation } from '@/navigation/use-interrupted-navigation';
import { SessionContext } from '@/session/session-context';
import { FontScalingContext } from '@/theme/font-scaling';
import { FakeSafeAreaProvider } from '@dev/fakes/device/FakeSafeAreaProvider';
import { createTestStudent } from '@dev/testing/factories';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
import { pressButton } from '@dev/testing/user-actions';
import { RecoveredPhotoSheet } from './RecoveredPhotoSheet';
import { useFilePicker } from './use-file-picker';

const Stack = createNativeStackNavigator();

function ProjectScreen({ navigation, route: { params } }) {
  const [fileNames, setFileNames] = useState([]);
  const picker = useFilePicker({
    target: `project/${params.title}`,
    purpose: 'work',
    kinds: ['image'],
    onFile: ({ name }) => setFileNames([...fileNames, name]),
  });
  return (
    <>
      <Text>{`${params.title}: ${fileNames.join() || 'empty'}`}</Text>
      <Button title="Next" onPress={() => navigation.push('Project', { title: 'Silk' })} />
      <Button title="Camera" onPress={() => void picker.pickFromSource('camera')} />
      <RecoveredPhotoSheet picker={picker} />
    </>
  );
}

function Navigator() {
  const navigationRef = useNavigationContainerRef();
  return (
    <NavigationContainer ref={navigationRef} initialState={useInterruptedNavigation(navigationRef)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Project" component={ProjectScreen} initialParams={{ title: 'Linen' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderNavigator(session) {
  return renderAsync(
    <FakeSafeAreaProvider>
      <FontScalingContext value={session.device.fontScaling}>
        <SessionContext value={session}>
          <QueryClientProvider client={session.cache.queryClient}>
            <PortalProvider>
              <Navigator />
            </PortalProvider>
          </QueryClientProvider>
        </SessionContext>
      </FontScalingContext>
    </FakeSafeAreaProvider>,
  );
}

async function terminateAppWithCameraOpen({ isResultSaved = true } = {}) {
  const { api, device, session } = await openStudentSession();
  await renderNavigator(session);
  fireEvent.press(await screen.findByText('Next'));
  await screen.findByText('Silk: empty');
  if (isResultSaved) device.pickers.selectFilesAfterRestart([{ name: 'sleeve.jpg' }]);
  else device.pickers.leavePhotoInCache();
  fireEvent.press(screen.getByText('Camera'));
  await waitFor(() => expect(device.pickers.openedPickers).toEqual(['camera']));
  await screen.unmountAsync();
  await session.close();
  return { api, device };
}

it('adds the photo to the project whose camera was open when the app was terminated', async () => {
  const fakes = await terminateAppWithCameraOpen();

  await renderNavigator(await openTestSession(fakes));

  expect(await screen.findByText('Silk: sleeve.jpg')).toBeOnTheScreen();
  expect(screen.getByText('Linen: empty', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('does not recover the photo for another user', async () => {
  const fakes = await terminateAppWithCameraOpen();
  const recoverFiles = jest.spyOn(fakes.device.pickers, 'recoverFiles');

  await renderNavigator(await openTestSession({ ...fakes, user: createTestStudent(fakes.api) }));

  expect(await screen.findByText('Linen: empty')).toBeOnTheScreen();
  expect(recoverFiles).not.toHaveBeenCalled();
});

describe('a photo that a killed app left in the cache', () => {
  async function restartApp(fakes) {
    const session = await openTestSession(fakes);
    await renderNavigator(session);
    await screen.findByText('Add this photo?');
    return session;
  }

  it('is added once the user confirms it', async () => {
    await restartApp(await terminateAppWithCameraOpen({ isResultSaved: false }));

    await pressButton('Add photo');

    expect(await screen.findByText('Silk: toile.jpg')).toBeOnTheScreen();
  });

  it('is deleted when the user discards it', async () => {
    const fakes = await terminateAppWithCameraOpen({ isResultSaved: false });
    const deleteFile = jest.spyOn(fakes.device.pickers, 'deleteFile');
    const session = await restartApp(fakes);

    await pressButton('Discard');

    expect(deleteFile).toHaveBeenCalledTimes(1);
    expect(session.uploadQueue.store.getState()).toEqual({});
  });
});
