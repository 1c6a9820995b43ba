import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestStaff } from '@dev/testing/factories';
import { createTestNotification } from '@dev/testing/notification-factories';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { renderApp } from '@dev/testing/render-app';
import { createTestSubmission } from '@dev/testing/submission-factories';
import { createSubmittingStudent } from '@dev/testing/submitting-student';
import { pressButton, pressButtons } from '@dev/testing/user-actions';

const route = { name: 'Notifications' };
const GRADE = { type: 'grade_recorded', academicRecord: { label: 'Toile', grade: 'B' } };

let api, user, course, milestone;

const findButton = (name) => screen.findByRole('button', { name });
const insertNotification = (values) => createTestNotification(api, { user, course, ...values });
const buildDue = (dueDate) => ({ dueDate, dueTime: null, timeZone: null });

function insertMovedDeadline(values) {
  const dates = { oldValue: buildDue('2020-01-19'), newValue: buildDue('2020-01-23') };
  const deadlineChanges = [{ milestoneId: milestone.id, title: milestone.title, ...dates }];
  insertNotification({ type: 'deadlines_moved', deadlineChanges, ...values });
}

beforeEach(() => {
  ({ api, user, course, milestone } = createSubmittingStudent());
});

it('shows the empty state', async () => {
  await renderApp({ api, user });

  await pressButton('Updates');

  expect(await screen.findByText('No updates yet')).toBeOnTheScreen();
});

describe('an entry', () => {
  it.each([
    [GRADE, /New grade for Toile/, 'Grades'],
    [{ type: 'enrollment_approved' }, /You’re enrolled/, 'CourseOutline'],
    [{ type: 'enrollment_rejected', hasCourseAccess: false }, /wasn’t accepted/, 'CourseDetail'],
    [{ type: 'from_a_newer_server' }, /Something new/, 'CourseOutline'],
  ])('for %j reads %s and opens %s', async (values, name, expectedRoute) => {
    insertNotification(values);
    const app = await renderApp({ api, user, route });

    await pressButton(name);

    expect(app.getCurrentRoute().name).toBe(expectedRoute);
  });

  it('for a moved deadline has both dates and opens the milestone', async () => {
    insertMovedDeadline();
    const app = await renderApp({ api, user, route });

    await pressButton(/Thu 23 Jan 2020, was Sun 19 Jan 2020/);

    expect(app.getCurrentRoute().params).toMatchObject({ milestoneId: milestone.id });
  });

  it.each([
    ['Feedback', () => user],
    ['Review', () => createTestStaff(api)],
  ])('for a reply opens %s', async (expectedRoute, getRecipient) => {
    const { id } = createTestSubmission(api, { milestone, student: user });
    const recipient = getRecipient();
    insertNotification({
      user: recipient,
      type: 'submission_reply',
      subjectId: id,
      submission: { milestoneTitle: milestone.title, replyId: 'reply-1' },
    });
    const app = await renderApp({ api, user: recipient, route });

    await pressButton(/replied on First toile/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: expectedRoute,
      params: { submissionId: id, commentId: 'reply-1' },
    });
  });

  it('for an application opens the applications', async () => {
    const staff = createTestStaff(api);
    insertNotification({
      user: staff,
      type: 'application',
      actorName: 'Nia',
      enrollment: { status: 'applied' },
    });
    const app = await renderApp({ api, user: staff, route });

    await pressButton(/Nia applied/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Console',
      params: { section: 'applications' },
    });
  });

  it.each([
    [/No longer available/, () => insertNotification({ type: 'grade_recorded' })],
    [/no longer on this course/, () => insertMovedDeadline({ hasCourseAccess: false })],
  ])('that reads %s opens nothing', async (name, insertEntry) => {
    insertEntry();
    const app = await renderApp({ api, user, route });

    await pressButton(name);

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Notifications');
  });
});

describe('the read state', () => {
  const countUnreadRows = () => api.database.notifications.listRows({ readAt: null }).length;

  it('survives an offline restart and is sent on reconnection', async () => {
    insertNotification(GRADE);
    insertMovedDeadline();
    const { device, restartApp } = await renderApp({ api, user });
    await findButton('Updates, 2 unread');
    await act(async () => device.setNetwork('offline'));
    await pressButtons('Updates, 2 unread', /New grade for Toile/);

    await restartApp();
    await findButton('Updates, 1 unread');
    await act(async () => device.setNetwork('wifi'));

    await waitFor(() => expect(countUnreadRows()).toBe(1));
  });

  it('follows a change on another phone', async () => {
    const { id } = insertNotification(GRADE);
    await renderApp({ api, user });
    await findButton('Updates, 1 unread');

    api.database.notifications.updateRow(id, { readAt: new Date().toISOString() });
    await refreshQueries();

    expect(await findButton('Updates')).toBeOnTheScreen();
  });

  it('changes for unloaded pages too with "Mark all as read"', async () => {
    for (let index = 0; index < 60; index += 1) insertNotification(GRADE);
    await renderApp({ api, user });

    await pressButtons('Updates, 60 unread', 'Mark all as read');

    expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
    await waitFor(() => expect(countUnreadRows()).toBe(0));
  });
});

it('turns mails off with the switch in Profile', async () => {
  await renderApp({ api, user, route: { name: 'Tabs', params: { screen: 'Profile' } } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Email updates', checked: true }));

  await waitFor(() =>
    expect(api.database.users.getRow(user.id).isNotificationMailEnabled).toBe(false),
  );
});
