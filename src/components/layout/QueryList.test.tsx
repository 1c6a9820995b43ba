import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSavedQuery } from '@/queries/core/use-saved-query';
import { readData } from '@/services/api-client';
import { createTestCourse } from '@dev/testing/factories';
import { openStudentSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { QueryList } from './QueryList';

let api, device, session;

const COURSES_QUERY = {
  queryKey: ['courses'],
  queryFn: async () => (await readData(session.api.GET('/courses'))).items,
  staleTime: 0,
};

function CourseList() {
  return (
    <QueryList
      query={useSavedQuery(COURSES_QUERY)}
      skeleton={null}
      errorTitle="Courses didn’t load"
      emptyState={<Text>No courses yet</Text>}
      renderItem={({ item }) => <Text>{item.title}</Text>}
    />
  );
}

const Stack = createNativeStackNavigator({ screens: { CourseList } }).getComponent();

const renderCourseList = () => renderComponent(<Stack />, session);

beforeEach(async () => {
  ({ api, device, session } = await openStudentSession());
  createTestCourse(api, { title: 'Millinery' });
});

it('shows the skeleton during the first load', async () => {
  api.delayResponses('*');

  await renderCourseList();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  api.database.courses.deleteRows();

  await renderCourseList();

  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
});

it('shows the error of a failed first load', async () => {
  api.dropRequests('*');

  await renderCourseList();

  expect(await screen.findByText('The institute’s server can’t be reached.')).toBeOnTheScreen();
});

it('loads the rows on Retry', async () => {
  api.failRequests('*', { count: 1 });
  await renderCourseList();

  await pressButton('Retry');

  expect(await screen.findByText('Millinery')).toBeOnTheScreen();
});

it('shows the offline state when nothing is cached', async () => {
  device.setNetwork('offline');

  await renderCourseList();

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

it('ignores a late layout event of a removed row', async () => {
  await renderCourseList();
  await screen.findByText('Millinery');
  const { onLayout } = screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.index === 0,
  ).props;
  act(() => session.cache.queryClient.setQueryData(COURSES_QUERY.queryKey, []));
  await screen.findByText('No courses yet');

  expect(() => onLayout({ nativeEvent: { layout: { width: 350, height: 80 } } })).not.toThrow();
});

describe('with cached data', () => {
  beforeEach(() => session.cache.queryClient.prefetchQuery(COURSES_QUERY));

  it('shows it under the offline banner', async () => {
    await renderCourseList();

    act(() => device.setNetwork('offline'));

    expect(screen.getByText('Offline — showing saved data.')).toBeOnTheScreen();
    expect(screen.getByText('Millinery')).toBeOnTheScreen();
  });

  it('keeps it when the refresh fails', async () => {
    api.failRequests('*');

    await renderCourseList();

    expect(await screen.findByText('Couldn’t refresh this saved copy.')).toBeOnTheScreen();
    expect(screen.getByText('Millinery')).toBeOnTheScreen();
  });

  it('hides it when the server refuses access', async () => {
    api.failRequests('*', { code: 'not_enrolled' });

    await renderCourseList();

    expect(await screen.findByText('You’re not enrolled in this course.')).toBeOnTheScreen();
    expect(screen.queryByText('Millinery')).not.toBeOnTheScreen();
  });
});
