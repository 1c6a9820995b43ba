import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform, RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { getAnimatedStyle, useHandler } from 'react-native-reanimated';
import { ErrorState } from '@/components/layout/ErrorState';
import { RootStack } from '@/navigation/root-stack';
import { Tabs } from '@/navigation/tabs';
import { setLaunchUrl } from '../launch-url';
import { getNavigation, openScreen } from '../navigation';
import { listBrowserOnlyProps } from './browser-only-props';
import { createTestInstitute } from './institute';
import { launchApp, setInsets } from './launch-app';
import { listRoutesByRole } from './routes';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { __esModule: true, ...reanimated, useHandler: jest.fn(reanimated.useHandler) };
});

/** One test renders every screen of a role, which is dozens. */
const ALL_SCREENS_TIMEOUT_MS = 300_000;

/** Calls the last registered keyboard worklets, which only a phone's UI thread sends events to. */
function showKeyboard(height) {
  const event = { height, progress: 1, duration: 250, target: 1 };
  const [{ onStart, onEnd }] = useHandler.mock.calls.findLast(([handlers]) => handlers.onStart);
  onStart(event);
  onEnd(event);
}

const getScreenName = ([name, params]) => params?.screen ?? name;
const listStackNames = () =>
  getNavigation()
    .getRootState()
    .routes.map(({ name }) => name);
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function waitForQueries() {
  const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // React Query notifies components in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

async function launchStudentApp() {
  const institute = createTestInstitute();
  await launchApp(institute.api, institute.users.student);
  return institute;
}

async function openMaterial(materialName) {
  const { courseId, materials } = await launchStudentApp();
  await openScreen('Material', { courseId, materialId: materials[materialName].id });
}

async function openSheet() {
  await openMaterial('lesson');
  await pressButton('Text size');
  await screen.findByRole('heading', { name: 'Text size' });
}

describe('screens', () => {
  it('has a route for every registered screen', () => {
    const { Tabs: _tabs, ...stackScreens } = Object.assign(
      { ...RootStack.config.screens },
      ...Object.values(RootStack.config.groups).map(({ screens }) => screens),
    );
    const routes = Object.values(listRoutesByRole(createTestInstitute())).flat();

    expect(new Set(routes.map(getScreenName))).toEqual(
      new Set(Object.keys({ ...stackScreens, ...Tabs.config.screens })),
    );
  });

  it.each(['visitor', 'student', 'staff'])(
    'renders each %s screen',
    async (role) => {
      const institute = createTestInstitute();
      await launchApp(institute.api, institute.users[role]);
      const routes = listRoutesByRole(institute)[role];
      const results = [];

      for (const [name, params] of routes) {
        await act(async () => getNavigation().resetRoot({ routes: [{ name, params }] }));
        await waitForQueries();
        results.push({
          name: getNavigation().getCurrentRoute().name,
          errorCount: screen.UNSAFE_queryAllByType(ErrorState).length,
          browserOnlyProps: listBrowserOnlyProps(),
        });
      }

      expect(results).toEqual(
        routes.map((route) => ({
          name: getScreenName(route),
          errorCount: 0,
          browserOnlyProps: [],
        })),
      );
    },
    ALL_SCREENS_TIMEOUT_MS,
  );

  it('shows the refresh indicator of a cover below the status bar', async () => {
    const { courseId } = await launchStudentApp();

    await openScreen('CourseOutline', { courseId });

    expect(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.progressViewOffset).toBe(59);
  });
});

describe('a link on a cold start', () => {
  it.each([
    ['visitor', ['Welcome', 'CourseDetail']],
    ['student', ['Tabs', 'CourseDetail']],
  ])('opens a course above the first screen of a %s', async (role, expectedNames) => {
    const { api, users, courseId } = createTestInstitute();
    setLaunchUrl(`croquis://courses/${courseId}`);

    await launchApp(api, users[role]);

    expect(listStackNames()).toEqual(expectedNames);
  });

  it('passes a reset token to its screen', async () => {
    setLaunchUrl('croquis://reset-password?token=a-b_c');

    await launchApp(createTestInstitute().api);

    expect(getNavigation().getCurrentRoute()).toMatchObject({
      name: 'ResetPassword',
      params: { token: 'a-b_c' },
    });
  });
});

describe('a sheet', () => {
  const getSheetContent = () =>
    screen
      .UNSAFE_getByProps({ role: 'dialog' })
      .findByType('RCTScrollView')
      .findAllByType('View')[1];

  beforeEach(openSheet);

  it('has no browser-only props', () => {
    expect(listBrowserOnlyProps()).toEqual([]);
  });

  it('stays clear of the display cutout in landscape', () => {
    setInsets({ top: 0, bottom: 21, left: 59, right: 59 });

    expect(getSheetContent()).toHaveStyle({ marginLeft: 59, marginRight: 59 });
  });

  it('ends above the keyboard', async () => {
    setInsets({ top: 47, bottom: 34, left: 0, right: 0 });

    showKeyboard(300);

    const spacer = screen.UNSAFE_getByType(KeyboardAwareScrollView).findAllByType('View').at(-1);
    // The content already ends above the inset of 34, and the library adds 1.
    await waitFor(() => expect(getAnimatedStyle(spacer).paddingBottom).toBe(267));
  });

  it('closes when a link or a reminder opens another screen', async () => {
    await openScreen('Schedule');

    await waitFor(() => expect(screen.queryByText('Text size')).not.toBeOnTheScreen());
  });
});

it('hides a toast when a sheet opens', async () => {
  const { courseId } = await launchStudentApp();
  await openScreen('CourseOutline', { courseId, section: 'milestones' });
  fireEvent.press(await screen.findByRole('checkbox'));
  await screen.findByText('Undo');

  await pressButton(/Download course/);

  await waitFor(() =>
    expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});

describe('a form', () => {
  beforeEach(async () => {
    await launchApp(createTestInstitute().api);
    await openScreen('ForgotPassword');
  });

  it('keeps the focused field above a bottom bar that has grown', () => {
    fireEvent(screen.getByText('Send reset link'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(252);
  });

  it('reads an error to a screen reader', async () => {
    await pressButton('Send reset link');

    const error = await screen.findByRole('alert');
    if (Platform.OS === 'android') expect(error).toHaveProp('accessibilityLiveRegion', 'polite');
    else
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Enter your email address.',
        { queue: true },
      );
  });
});

if (Platform.OS === 'android') {
  describe('Android', () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    it('hides the screen behind a sheet from TalkBack', async () => {
      await openSheet();

      const [hiddenView] = screen.UNSAFE_getAllByProps({
        importantForAccessibility: 'no-hide-descendants',
      });
      expect(hiddenView.findAllByType('RNSScreenStack')).toHaveLength(1);
    });

    it('closes only the sheet with the back button', async () => {
      await openSheet();

      await pressBack();

      expect(await screen.findByRole('button', { name: 'Text size' })).toBeOnTheScreen();
    });

    it('gives the back button to the top screen, not to a viewer behind it', async () => {
      await openMaterial('video');
      await pressButton('Full screen');
      await openScreen('Schedule');

      await pressBack();

      expect(listStackNames()).toEqual(['Tabs', 'Material']);
    });
  });
}
