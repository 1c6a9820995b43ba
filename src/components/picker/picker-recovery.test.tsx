import '@/i18n/i18n';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text } from 'react-native';
import { useInterruptedNavigation } from '@/navigation/use-interrupted-navigation';
import { SessionContext } from '@/session/session-context';
import { createTestStudent } from '@dev/testing/factories';
import { openStudentSession, openTestSession } from '@dev/testing/open-test-session';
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
    <SessionContext value={session}>
      <Navigator />
    </SessionContext>,
  );
}

async function terminateAppWithCameraOpen() {
  const { api, device, session } = await openStudentSession();
  await renderNavigator(session);
  fireEvent.press(await screen.findByText('Next'));
  await screen.findByText('Silk: empty');
  device.pickers.selectFilesAfterRestart([{ name: 'sleeve.jpg' }]);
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
