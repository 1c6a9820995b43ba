import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

let api, course, application;

function createApplication(studentValues, values) {
  const student = createTestStudent(api, studentValues);
  return createTestEnrollment(api, { student, course, status: 'applied', ...values });
}

beforeEach(() => {
  api = createTestApi();
  course = createTestCourse(api, { seatLimit: 1 });
  application = createApplication({ fullName: 'Meera Kapoor', phone: '+91 (22) 555-0100' });
});

const getStatus = () => api.database.enrollments.getRow(application.id).status;
const listApproveLabels = () =>
  screen
    .queryAllByRole('button', { name: /^Approve (?!all)/ })
    .map(({ props }) => props.accessibilityLabel);

async function renderQueue() {
  const app = await renderApp({ api, user: createTestStaff(api) });
  await userEvent.press(await screen.findByRole('tab', { name: /^Applications · / }));
  await screen.findByText('Meera Kapoor');
  return app;
}

it('lists the oldest application first', async () => {
  createApplication({ fullName: 'Linh Tran' }, { appliedAt: '2020-01-01T00:00:00.000Z' });

  await renderQueue();

  expect(listApproveLabels()).toEqual(['Approve Linh Tran', 'Approve Meera Kapoor']);
});

it('dials the applicant’s phone number', async () => {
  const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderQueue();

  await userEvent.press(screen.getByRole('link', { name: /^Call / }));

  expect(openUrlSpy).toHaveBeenCalledWith('tel:+91225550100');
});

describe('an approval', () => {
  beforeEach(async () => {
    createApplication({ fullName: 'Linh Tran' });
    await renderQueue();
    await pressButton('Approve Meera Kapoor');
    await screen.findByText('Meera Kapoor is enrolled.');
  });

  it('removes the application from the list', async () => {
    await waitFor(() => expect(listApproveLabels()).toEqual(['Approve Linh Tran']));
  });

  it('decrements the count on the Console tab', async () => {
    expect(await screen.findByRole('tab', { name: 'Console, 1 waiting' })).toBeOnTheScreen();
  });

  it('updates the seat count on the course’s other application', async () => {
    expect(await screen.findByText('Full')).toBeOnTheScreen();
  });
});

it('approves only one applicant on a double tap', async () => {
  createApplication({ fullName: 'Linh Tran' });
  await renderQueue();
  const pressFirstButton = () =>
    fireEvent.press(screen.getAllByRole('button', { name: /^Approve (?!all)/ })[0]);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

  pressFirstButton();
  await act(() => jest.advanceTimersByTimeAsync(300));
  pressFirstButton();
  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(api.listRequests('PATCH /enrollments/{id}')).toHaveLength(1);
});

it('rejects an application after confirmation', async () => {
  await renderQueue();

  await pressButton('Reject Meera Kapoor');
  await pressButton('Reject application');

  expect(await screen.findByText('No applications waiting')).toBeOnTheScreen();
  expect(getStatus()).toBe('rejected');
});

it('sends the message of a rejection, which a failed request has kept', async () => {
  api.dropRequests('PATCH /enrollments/{id}', { count: 1 });
  await renderQueue();
  await pressButton('Reject Meera Kapoor');
  await fillField('Message (optional)', 'Take Foundations first.');
  await pressButton('Reject application');
  await screen.findByRole('button', { name: /Retry/ });

  await pressButton('Reject Meera Kapoor');
  await pressButton('Reject application');

  await screen.findByText('No applications waiting');
  expect(api.database.enrollments.getRow(application.id).rejectionMessage).toBe(
    'Take Foundations first.',
  );
});

it('refuses a seat limit that adds no seat', async () => {
  createApplication({}, { status: 'active' });
  api.failRequests('PATCH /enrollments/{id}', { code: 'course_full' });
  await renderQueue();
  await pressButton('Approve Meera Kapoor');
  await pressButton(/Course is full\./);

  await userEvent.paste(await screen.findByLabelText('Seats'), '1');
  await pressButton('Save and approve');

  expect(await screen.findByText('Enter a whole number from 2 to 100,000.')).toBeOnTheScreen();
});

it.each([
  ['rejected', 'already_decided', 'This application has already been decided.'],
  ['withdrawn', 'enrollment_not_open', 'This application has been withdrawn.'],
])('explains that an application was %s concurrently', async (status, code, expectedText) => {
  await renderQueue();
  api.database.enrollments.updateRow(application.id, { status });
  api.failRequests('PATCH /enrollments/{id}', { code });

  await pressButton('Approve Meera Kapoor');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(listApproveLabels()).toEqual([]);
});

it('requires a connection to approve', async () => {
  const { device } = await renderQueue();
  await act(async () => device.setNetwork('offline'));

  await pressButton('Approve Meera Kapoor');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('repeats a failed rejection on Retry', async () => {
  await renderQueue();
  api.dropRequests('PATCH /enrollments/{id}', { count: 1 });
  await pressButton('Reject Meera Kapoor');
  await pressButton('Reject application');

  await pressButton(/Retry/);

  await screen.findByText('No applications waiting');
  expect(getStatus()).toBe('rejected');
});

describe('with a course filter', () => {
  beforeEach(async () => {
    createApplication(
      { fullName: 'Linh Tran' },
      { course: createTestCourse(api, { title: 'Lighting' }) },
    );
    await renderQueue();
    await userEvent.press(screen.getByRole('radio', { name: 'Lighting · 1' }));
  });

  it('lists only that course’s applications', () => {
    expect(listApproveLabels()).toEqual(['Approve Linh Tran']);
  });

  it('returns to all courses after that course’s last decision', async () => {
    await pressButton('Approve Linh Tran');

    await waitFor(() => expect(listApproveLabels()).toEqual(['Approve Meera Kapoor']));
  });
});
