import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestMilestone } from '@dev/testing/factories';
import { createTestDevice } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';
import { pressButton, pressControl } from '@dev/testing/user-actions';

let api, user, course, device, milestone;

const renderSchedule = () => renderApp({ api, device, user, route: { name: 'Schedule' } });
const waitForNotifications = (expectedNotifications) =>
  waitFor(() =>
    expect(device.notifications.listScheduledNotifications()).toMatchObject(expectedNotifications),
  );

async function renderWithReminders() {
  const app = await renderSchedule();
  await pressControl('switch', 'Milestone reminders');
  await waitForNotifications([{ title: 'Due tomorrow: Jury' }]);
  return app;
}

function changePermissionInSettings(isGranted) {
  focusManager.setFocused(false);
  device.notifications.setPermission(isGranted);
  focusManager.setFocused(true);
}

beforeEach(() => {
  ({ api, user, course } = createStudentInStartedCourse());
  device = createTestDevice(api);
  milestone = createTestMilestone(api, { course, title: 'Jury', dueWeek: 3 });
});

describe('permission', () => {
  it('is not requested before reminders are turned on', async () => {
    await renderSchedule();

    expect(await screen.findByRole('switch')).not.toBeChecked();
    expect(device.notifications.getPromptCount()).toBe(0);
  });

  async function openSettingsAfterRefusal() {
    device.notifications.setPermission(false);
    await renderSchedule();
    await pressControl('switch', 'Milestone reminders');
    await pressButton('Open settings');
  }

  it('offers the system settings after a refusal', async () => {
    await openSettingsAfterRefusal();

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  it('starts the reminders when it is granted in Settings after a refusal', async () => {
    await openSettingsAfterRefusal();

    changePermissionInSettings(true);

    await waitForNotifications([{ id: milestone.id }]);
  });

  it('turns the switch off when it is revoked in Settings', async () => {
    await renderWithReminders();

    changePermissionInSettings(false);

    expect(await screen.findByText('Notifications are off in Settings')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('a reminder', () => {
  it('follows a changed due date', async () => {
    const app = await renderWithReminders();
    api.database.courses.updateRow(course.id, { intakeDate: '2099-03-01' });

    await app.restartApp();

    await waitForNotifications([{ triggerAt: new Date('2099-03-20T09:00').getTime() }]);
  });

  it.each([
    ['switch', 'Milestone reminders'],
    ['checkbox', 'Jury'],
  ])('is cancelled offline by the %s "%s"', async (role, name) => {
    await renderWithReminders();
    device.setNetwork('offline');

    await pressControl(role, name);

    await waitForNotifications([]);
  });

  it('is cancelled by a withdrawal although the dashboard cannot refresh', async () => {
    const app = await renderWithReminders();
    await app.openScreen('CourseDetail', { courseId: course.id });
    api.dropRequests('GET /dashboard');

    await pressButton('Withdraw from this course');
    await pressButton('Withdraw from course');

    await waitForNotifications([]);
  });
});

describe('a tapped reminder', () => {
  it('opens its milestone', async () => {
    const app = await renderApp({ api, device, user });
    await screen.findByText('Jury');

    act(() => device.notifications.tapNotification(milestone.id));

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Milestone',
      params: { milestoneId: milestone.id },
    });
  });

  it('opens a linked milestone on an offline cold start', async () => {
    const moduleId = course.modules[1].id;
    api.database.milestones.updateRow(milestone.id, { moduleId });
    await renderApp({ api, device, user });
    await screen.findByText('Jury');
    await screen.unmountAsync();
    device.setNetwork('offline');

    device.notifications.tapNotification(milestone.id);
    await renderApp({ api, device });

    expect(await screen.findByRole('heading', { name: 'Jury' })).toBeOnTheScreen();
  });

  it('opens the schedule when its milestone was deleted', async () => {
    device.notifications.tapNotification('deleted-milestone');

    await renderApp({ api, device, user });

    expect(await screen.findByText('Next 7 days')).toBeOnTheScreen();
  });
});
