import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestModule,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const MATERIALS = [
  { type: 'pdf', title: 'Handbook', file: { pageCount: 48, sizeBytes: 5000 } },
  { type: 'video', title: 'Cowl neck', file: { durationSeconds: 1080, sizeBytes: 9000 } },
  { type: 'video', title: 'Narrow hem', url: 'https://youtu.be/abcdefghijk' },
  { type: 'link', title: 'Collection', url: 'https://www.example.com/dresses' },
  { type: 'text', title: 'Woven cloth' },
];

/** Opens a module of a course that has two. The first has a milestone. */
async function renderModule({ moduleIndex = 0, completedModuleCount = 0, isStaff = false } = {}) {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, {
    modules: [{ title: 'Grain', materials: MATERIALS }, { title: 'Bodice' }],
  });
  createTestMilestone(api, { course, title: 'Grain samples', moduleId: course.modules[0].id });
  createTestEnrollment(api, { student, course, completedModuleCount });
  const params = { courseId: course.id, moduleId: course.modules[moduleIndex].id };
  const user = isStaff ? createTestStaff(api) : student;
  const app = await renderApp({ api, user, route: { name: 'Module', params } });
  await screen.findByText(`Module ${moduleIndex + 1} of 2`);
  return { ...app, course };
}

it('describes each material type', async () => {
  await renderModule();

  const captions = screen.getAllByText(/^(PDF|Video|YouTube|Link|Lesson)/);

  expect(captions.map((caption) => caption.props.children)).toEqual([
    'PDF · 48 pages · 5\u00a0KB',
    'Video · 18 min · 9\u00a0KB',
    'YouTube',
    'Link · example.com',
    'Lesson · 1 min',
  ]);
});

it('opens a material', async () => {
  const app = await renderModule();

  await pressButton('Woven cloth');

  expect(app.getCurrentRoute().name).toBe('Material');
});

it('adds no route to the stack when another module opens', async () => {
  const app = await renderModule();
  await pressButton('Next module');
  await screen.findByText('Module 2 of 2');

  await pressButton('Back');

  expect(app.getCurrentRoute().name).toBe('Home');
});

it('opens a module from the sheet of all modules', async () => {
  await renderModule();

  await pressButton('All modules');
  await pressButton('Bodice');

  expect(await screen.findByText('Module 2 of 2')).toBeOnTheScreen();
});

it('reports a module that is not in the course', async () => {
  const app = await renderModule();

  await app.openScreen('Module', { courseId: app.course.id, moduleId: 'deleted' });

  expect(await screen.findByText('This module isn’t available')).toBeOnTheScreen();
});

it('opens a module that was added after the course was saved', async () => {
  const { api, course, openScreen } = await renderModule();
  const module = createTestModule(api, { course, title: 'Sleeves' });

  await openScreen('Module', { courseId: course.id, moduleId: module.id });

  expect(await screen.findByText('Module 3 of 3')).toBeOnTheScreen();
});

it('gives staff no completion control', async () => {
  await renderModule({ isStaff: true });

  expect(screen.queryByRole('button', { name: 'Mark module complete' })).toBeNull();
});

describe('completion', () => {
  it('reports the progress and the completed milestone', async () => {
    await renderModule();

    await pressButton('Mark module complete');

    expect(
      await screen.findByText('1 of 2 modules done. The milestone “Grain samples” is ticked off.'),
    ).toBeOnTheScreen();
  });

  it('offers a skipped module after the last one', async () => {
    await renderModule({ moduleIndex: 1 });

    await pressButton('Mark module complete');

    expect(await screen.findByRole('button', { name: 'Next: Grain' })).toBeOnTheScreen();
  });

  it('of the only incomplete module completes the course', async () => {
    await renderModule({ moduleIndex: 1, completedModuleCount: 1 });

    await pressButton('Mark module complete');

    expect(await screen.findByRole('heading', { name: 'Course complete' })).toBeOnTheScreen();
  });

  it('is undone from its sheet', async () => {
    await renderModule();
    await pressButton('Mark module complete');

    await pressButton('Undo');

    expect(await screen.findByText('0%')).toBeOnTheScreen();
  });

  it('is undone on the server by Mark as not complete', async () => {
    const { api } = await renderModule({ completedModuleCount: 1 });

    await pressButton('Mark as not complete');

    await waitFor(() => expect(api.listRequests('DELETE /modules/{id}/complete')).toHaveLength(1));
  });

  describe('that the server refuses', () => {
    beforeEach(async () => {
      const { api } = await renderModule();
      api.failRequests('POST /modules/{id}/complete', { code: 'not_found' });
      await pressButton('Mark module complete');
    });

    it('is reported', async () => {
      expect(await screen.findByText('1 change wasn’t saved.')).toBeOnTheScreen();
    });

    it('is reverted', async () => {
      await screen.findByText('1 change wasn’t saved.');

      expect(screen.getByText('0%')).toBeOnTheScreen();
    });
  });

  it('shows the not-enrolled state after a withdrawal by staff', async () => {
    const { api } = await renderModule();
    const [enrollment] = api.database.enrollments.listRows();
    api.database.enrollments.updateRow(enrollment.id, { status: 'withdrawn' });
    api.failRequests('POST /modules/{id}/complete', { code: 'not_enrolled' });
    api.failRequests('GET /courses/{id}/outline', { code: 'not_enrolled' });

    await pressButton('Mark module complete');

    expect(await screen.findByText('You’re not enrolled in this course.')).toBeOnTheScreen();
  });
});

describe('offline completion', () => {
  async function completeModuleOffline() {
    const app = await renderModule();
    act(() => app.device.setNetwork('offline'));
    await pressButton('Mark module complete');
    await screen.findByRole('heading', { name: 'Module complete' });
    return app;
  }

  it('shows as unsent progress on the dashboard after a restart', async () => {
    const app = await completeModuleOffline();

    await app.restartApp();

    expect(await screen.findByRole('button', { name: 'Not synced yet' })).toHaveTextContent(/50%/);
  });

  it('completes its milestone on the dashboard after a restart', async () => {
    const app = await completeModuleOffline();

    await app.restartApp();

    expect(await screen.findByText('No milestones due')).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    const { api, device } = await completeModuleOffline();

    act(() => device.setNetwork('wifi'));

    await waitFor(() => expect(api.listRequests('POST /modules/{id}/complete')).toHaveLength(1));
  });

  it('and its undo leave one queued edit', async () => {
    await completeModuleOffline();

    await pressButton('Undo');
    await screen.findByText('0%');

    expect(screen.getByText('1 to sync')).toBeOnTheScreen();
  });
});
