import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestMilestone } from '@dev/testing/factories';
import { createTestAnnouncement, createTestClass } from '@dev/testing/message-factories';
import { createTestNotification } from '@dev/testing/notification-factories';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton, pressButtons } from '@dev/testing/user-actions';

function renderScreen(fixture, role, name, params = {}) {
  const route = { name, params: { courseId: fixture.course.id, ...params } };
  return renderApp({ api: fixture.api, user: fixture[role], route });
}

function expectSentAnnouncement({ api }, body) {
  return waitFor(() =>
    expect(api.listRequests('POST /courses/{id}/announcements')).toMatchObject([{ body }]),
  );
}

describe('a student', () => {
  it('sees no trace of announcements or questions in a course without any', async () => {
    await renderScreen(createTestClass(), 'student', 'CourseOutline');

    await screen.findByRole('tab', { name: 'Modules' });

    expect(screen.queryByText(/announcement|question/i)).not.toBeOnTheScreen();
  });

  it('opens the unread announcement on Home, which marks its notification as read', async () => {
    const fixture = createTestClass();
    const { api, course, student: user } = fixture;
    const announcement = createTestAnnouncement(fixture);
    const { id } = createTestNotification(api, {
      user,
      course,
      type: 'announcement',
      subjectId: announcement.id,
      announcement,
    });
    await renderApp({ api, user });

    await pressButton(/We meet in Studio 4A/);

    await waitFor(() => expect(api.database.notifications.getRow(id).readAt).not.toBeNull());
  });

  it('reads an announcement offline, and is counted on reconnection', async () => {
    const fixture = createTestClass();
    const { id } = createTestAnnouncement(fixture);
    const { api, device } = await renderScreen(fixture, 'student', 'CourseOutline');
    await screen.findByText('We meet in Studio 4A.');
    await act(async () => device.setNetwork('offline'));

    await pressButton(/^Announcements/);
    await screen.findByLabelText('Unread');
    await act(async () => device.setNetwork('wifi'));

    await waitFor(() => expect(api.database.announcements.getRow(id).seenCount).toBe(1));
  });
});

describe('staff', () => {
  it('write to a chosen student', async () => {
    const fixture = createTestClass();
    await renderScreen(fixture, 'staff', 'NewAnnouncement');

    await fillField('Message', 'Bring calico.');
    fireEvent.press(screen.getByRole('radio', { name: 'Chosen students' }));
    await pressButton('Choose students');
    fireEvent.press(await screen.findByRole('checkbox', { name: fixture.student.fullName }));
    await pressButtons('Done', 'Send to 1 student');

    await expectSentAnnouncement(fixture, {
      body: 'Bring calico.',
      enrollmentIds: [fixture.enrollment.id],
    });
  });

  it('remind the students who have not submitted', async () => {
    const fixture = createTestClass();
    const { api, course, enrollment } = fixture;
    const milestone = createTestMilestone(api, {
      course,
      title: 'Toile',
      requiresSubmission: true,
    });
    await renderScreen(fixture, 'staff', 'Submissions', { milestoneId: milestone.id });

    await pressButtons('Remind', 'Send to 1 student');

    await expectSentAnnouncement(fixture, {
      body: expect.stringContaining('A reminder about “Toile”.'),
      enrollmentIds: [enrollment.id],
    });
  });

  it('correct an announcement', async () => {
    const fixture = createTestClass();
    const { id } = createTestAnnouncement(fixture, { seenCount: 19, recipientCount: 25 });
    const { api } = await renderScreen(fixture, 'staff', 'Announcements');

    await pressButtons(/Seen by 19 of 25/, 'Correct announcement');
    await fillField('Message', 'Studio 4B.');
    await pressButton('Send correction');

    await waitFor(() => expect(api.database.announcements.getRow(id).body).toBe('Studio 4B.'));
  });

  it('delete an announcement', async () => {
    const fixture = createTestClass();
    createTestAnnouncement(fixture);
    await renderScreen(fixture, 'staff', 'Announcements');

    await pressButtons(/Studio 4A/, 'Delete announcement', 'Delete');

    expect(await screen.findByText('Nothing announced yet')).toBeOnTheScreen();
  });
});
