import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestMilestone } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';
import { pressButton, pressCheckbox } from '@dev/testing/user-actions';

const route = { name: 'Schedule' };

const listRowTitles = () =>
  screen
    .getAllByText(/^(Overdue|Next 7 days|Later|Next due|Done · \d|Review \d)$/)
    .map((text) => text.props.children);

/** Review N is due in week N. Review 1 is done with its module, and Review 4 has an open module. */
async function renderSchedule() {
  const { api, user, course } = createStudentInStartedCourse({ completedModuleCount: 1 });
  const moduleIds = { 1: course.modules[0].id, 4: course.modules[2].id };
  for (const dueWeek of [1, 2, 3, 4]) {
    const title = `Review ${dueWeek}`;
    createTestMilestone(api, { course, dueWeek, title, moduleId: moduleIds[dueWeek] });
  }
  const app = await renderApp({ api, user, route });
  await screen.findByText('Next 7 days');
  return { ...app, course };
}

it('groups milestones as overdue, next 7 days, later and done', async () => {
  await renderSchedule();

  await pressButton('Done · 1');

  expect(listRowTitles()).toEqual([
    'Overdue',
    'Review 2',
    'Next 7 days',
    'Review 3',
    'Later',
    'Review 4',
    'Done · 1',
    'Review 1',
  ]);
});

it('mounts only the first rows of a long schedule', async () => {
  const { api, user, course } = createStudentInStartedCourse();
  for (let index = 0; index < 100; index += 1)
    createTestMilestone(api, { course, dueWeek: 4, title: 'Fitting' });

  await renderApp({ api, user, route });

  expect((await screen.findAllByText('Fitting')).length).toBeLessThan(20);
});

it('opens a linked milestone, and its module from there', async () => {
  await renderSchedule();

  await pressButton(/Review 4/);
  await pressButton('Open module');

  expect(await screen.findByText('Module 3 of 3')).toBeOnTheScreen();
});

it('has no export while there are no milestones', async () => {
  await renderApp({ ...createStudentInStartedCourse(), route });

  await screen.findByText('No milestones yet');

  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
});

it('writes every milestone to the phone’s calendar', async () => {
  const { device } = await renderSchedule();

  await pressButton('Add to calendar');

  await screen.findByText('Your calendar now shows 4 milestones.');
  const titles = device.calendar.events.map(({ title }) => title);
  expect(titles).toEqual(['Review 1', 'Review 2', 'Review 3', 'Review 4']);
});

it('shares a calendar file while offline when calendar access is denied', async () => {
  const { device } = await renderSchedule();
  device.calendar.isPermissionGranted = false;
  device.setNetwork('offline');

  await pressButton('Add to calendar');

  const { sharedFiles } = device.sharing;
  await waitFor(() => expect(sharedFiles).toMatchObject([{ mime: 'text/calendar' }]));
  const text = await device.fileSystem.readText(sharedFiles[0].path);
  expect(text.match(/^SUMMARY:Review/gm)).toHaveLength(4);
});

describe('week strip', () => {
  it('shows the pressed day’s milestones and the next ones due', async () => {
    await renderSchedule();

    await pressButton(/1 milestone due$/);

    expect(listRowTitles()).toEqual(['Review 3', 'Next due', 'Review 4']);
  });

  it('shows a notice for a day without milestones', async () => {
    await renderSchedule();

    await userEvent.press(screen.getAllByRole('button', { name: /nothing due$/ })[1]);

    expect(screen.getByText('Nothing is due on this day.')).toBeOnTheScreen();
  });

  it.each([/1 milestone due$/, 'Show all'])('returns to all milestones on %s', async (name) => {
    await renderSchedule();
    await pressButton(/1 milestone due$/);

    await pressButton(name);

    expect(screen.getByText('Next 7 days')).toBeOnTheScreen();
  });
});

describe('completing an unlinked milestone', () => {
  it('shows in the course outline after an offline restart', async () => {
    const app = await renderSchedule();
    await app.openScreen('CourseOutline', { courseId: app.course.id, section: 'milestones' });
    await screen.findByText('Week 2');
    await pressButton('Back');
    app.device.setNetwork('offline');
    await pressCheckbox('Review 2');
    await screen.findByText('Done · 2');

    await app.restartApp();
    await app.openScreen('CourseOutline', { courseId: app.course.id, section: 'milestones' });

    expect(await screen.findByRole('checkbox', { name: 'Review 2' })).toBeChecked();
  });

  it('is reverted on the server by Undo', async () => {
    const { api } = await renderSchedule();
    await pressCheckbox('Review 2');
    await waitFor(() => expect(api.database.completions.listRows()).toHaveLength(2));

    await pressButton('Undo');

    await waitFor(() => expect(api.database.completions.listRows()).toHaveLength(1));
  });

  it('is unchecked by Undo', async () => {
    await renderSchedule();
    await pressCheckbox('Review 2');

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Review 2' })).not.toBeChecked();
  });
});
