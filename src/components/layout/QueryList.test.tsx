import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useSavedQuery } from '@/queries/use-saved-query';
import { readData } from '@/services/api-client';
import { createTestCourse } from '@dev/testing/factories';
import { openStudentSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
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

const renderCourseList = () => renderComponent(<CourseList />, session);

beforeEach(async () => {
  ({ api, device, session } = await openStudentSession());
  createTestCourse(api, { title: 'Millinery' });
});

it('shows placeholders during the first load', async () => {
  api.delayResponses('*');

  await renderCourseList();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty state for a list without items', async () => {
  api.database.courses.deleteRows();

  await renderCourseList();

  expect(await screen.findByText('No courses yet')).toBeOnTheScreen();
});

it('names the cause of a failed first load', async () => {
  api.dropRequests('*');

  await renderCourseList();

  expect(await screen.findByText('The institute’s server can’t be reached.')).toBeOnTheScreen();
});

it('loads the rows on Retry', async () => {
  api.failRequests('*', { count: 1 });
  await renderCourseList();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Millinery')).toBeOnTheScreen();
});

it('says offline that nothing is saved yet', async () => {
  device.setNetwork('offline');

  await renderCourseList();

  expect(await screen.findByText('Not saved on this phone yet')).toBeOnTheScreen();
});

describe('with saved data', () => {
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
