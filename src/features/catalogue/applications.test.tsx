import { screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { doubleTapButton, findButton, pressButton, pullToRefresh } from '@dev/testing/user-actions';

let api, student, course;

const getStoredStatus = () => api.database.enrollments.findRow({ studentId: student.id })?.status;
const renderCourse = (user) =>
  renderApp({ api, user, route: { name: 'CourseDetail', params: { courseId: course.id } } });

function renderWithStatus(status) {
  if (status) createTestEnrollment(api, { student, course, status });
  return renderCourse(student);
}

beforeEach(() => {
  api = createTestApi();
  student = createTestStudent(api);
  course = createTestCourse(api, { seatLimit: 1, modules: [{ title: 'The bodice' }] });
});

describe('applying', () => {
  it.each([
    [undefined, 'Apply to enroll'],
    ['rejected', 'Apply again'],
    ['withdrawn', 'Apply again'],
  ])('changes status %s to applied with "%s"', async (status, name) => {
    await renderWithStatus(status);

    await pressButton(name);

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
    expect(getStoredStatus()).toBe('applied');
  });

  it('is possible in a full course', async () => {
    createTestEnrollment(api, { student: createTestStudent(api), course });

    await renderWithStatus();

    expect(await findButton('Apply to enroll')).toBeEnabled();
  });

  it('shows a warning in a full course', async () => {
    createTestEnrollment(api, { student: createTestStudent(api), course });

    await renderWithStatus();

    expect(await screen.findByText(/^This course is full/)).toBeOnTheScreen();
  });

  it('first tells a visitor when a full course ended', async () => {
    course = createTestCourse(api, { seatLimit: 1, intakeDate: '2020-03-02', durationWeeks: 1 });
    createTestEnrollment(api, { student, course });

    await renderCourse();

    expect(await screen.findByText('This course ended on 8 Mar 2020.')).toBeOnTheScreen();
    expect(screen.queryByText(/You can still apply/)).toBeNull();
  });

  it('needs a connection', async () => {
    const { device } = await renderWithStatus();
    await findButton('Apply to enroll');

    device.setNetwork('offline');

    expect(await screen.findByText('Applying needs a connection.')).toBeOnTheScreen();
    expect(await findButton('Apply to enroll')).toBeDisabled();
  });

  it('sends one request for a double tap', async () => {
    await renderWithStatus();
    await findButton('Apply to enroll');

    await doubleTapButton('Apply to enroll');

    await screen.findByText('Applied');
    expect(api.listRequests('POST /enrollments')).toHaveLength(1);
  });

  it('succeeds on Retry after a failed request', async () => {
    api.dropRequests('POST /enrollments', { count: 1 });
    await renderWithStatus();
    await pressButton('Apply to enroll');

    await pressButton(/Retry/);

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
  });

  it('shows the application when its response was lost', async () => {
    api.dropResponses('POST /enrollments');
    await renderWithStatus();

    await pressButton('Apply to enroll');

    expect(await screen.findByText('Applied')).toBeOnTheScreen();
  });
});

describe('withdrawing', () => {
  it('keeps the application when the confirmation is cancelled', async () => {
    await renderWithStatus('applied');
    await pressButton('Withdraw');

    await pressButton('Cancel');

    expect(getStoredStatus()).toBe('applied');
  });

  it('frees the seat of an active enrollment', async () => {
    await renderWithStatus('active');
    await pressButton('Withdraw from this course');

    await pressButton('Withdraw from course');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  it('is possible after the course was unpublished', async () => {
    api.database.courses.updateRow(course.id, { published: false });
    api.failRequests('GET /courses/{id}', { code: 'not_found' });
    await renderWithStatus('applied');
    await pressButton('Withdraw your application');

    await pressButton('Withdraw application');

    await waitFor(() => expect(getStoredStatus()).toBe('withdrawn'));
  });

  it('needs a connection', async () => {
    const { device } = await renderWithStatus('applied');
    await pressButton('Withdraw');

    device.setNetwork('offline');

    expect(await screen.findByText('Withdrawing needs a connection.')).toBeOnTheScreen();
  });
});

it('offers neither applying nor withdrawing for a completed course', async () => {
  await renderWithStatus('completed');

  await findButton('Open course');

  expect(screen.queryByRole('button', { name: /^(Apply|Withdraw)/ })).toBeNull();
});

it('shows a visitor the chosen course on Register', async () => {
  await renderCourse();

  await pressButton('Apply to enroll');

  expect(await screen.findByText('Register first, then apply to')).toBeOnTheScreen();
});

it('preselects the chosen course’s discipline on Register', async () => {
  await renderCourse();

  await pressButton('Apply to enroll');

  expect(await screen.findByRole('radio', { name: 'Fashion' })).toBeChecked();
});

describe('a visitor who applies and then signs in', () => {
  async function applyAndSignIn() {
    const app = await renderCourse();
    await pressButton('Apply to enroll');
    app.device.authBrowser.setCredentials(student);
    await pressButton('Sign in');
    await screen.findByRole('tab', { name: 'Home' });
  }

  it('applies from the dashboard in one tap', async () => {
    await applyAndSignIn();

    await pressButton('Apply to enroll');

    expect(await screen.findByText('Awaiting a decision')).toBeOnTheScreen();
    expect(screen.queryByText('Finish applying')).toBeNull();
  });

  it('can dismiss the offer', async () => {
    await applyAndSignIn();

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('Finish applying')).not.toBeOnTheScreen());
  });

  it('gets no offer for a course that they are enrolled in', async () => {
    createTestEnrollment(api, { student, course });

    await applyAndSignIn();

    await screen.findByText('My courses');
    expect(screen.queryByText('Finish applying')).toBeNull();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
});

it('loads the decision on pull to refresh', async () => {
  const { id } = createTestEnrollment(api, { student, course, status: 'applied' });
  await renderCourse(student);
  await screen.findByText('Applied');
  api.database.enrollments.updateRow(id, { status: 'rejected' });

  await pullToRefresh();

  expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
});
