import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { createTestProject } from '@dev/testing/project-factories';
import { getStoredProject } from '@dev/testing/project-screens';
import { renderApp } from '@dev/testing/render-app';
import { pressButtons, pullToRefresh, selectOption } from '@dev/testing/user-actions';

let api, owner;

beforeEach(() => {
  api = createTestApi();
  owner = createTestStudent(api);
});

const renderProjects = () =>
  renderApp({ api, user: owner, route: { name: 'Tabs', params: { screen: 'Projects' } } });

it('shows an empty state to a student without projects', async () => {
  await renderProjects();

  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});

it('shows a project’s status and item count', async () => {
  createTestProject(api, { owner, status: 'in_progress', items: [{}, {}] });

  await renderProjects();

  expect(await screen.findByRole('button', { name: /Linen capsule/ })).toHaveTextContent(
    'In progressLinen capsule2 pieces',
  );
});

it('filters by status', async () => {
  createTestProject(api, { owner });
  createTestProject(api, { owner, title: 'Reading corner', status: 'review' });
  await renderProjects();

  await selectOption('Review');

  expect(screen.getByText('Reading corner')).toBeOnTheScreen();
  expect(screen.queryByText('Linen capsule')).toBeNull();
});

it('clears a status filter that matches no project', async () => {
  createTestProject(api, { owner });
  await renderProjects();
  await selectOption('Done');

  await pressButtons('Show all projects');

  expect(await screen.findByText('Linen capsule')).toBeOnTheScreen();
});

it('loads the list on Retry after an error', async () => {
  createTestProject(api, { owner });
  const endFault = api.failRequests('GET /projects');
  await renderProjects();
  await screen.findByText('Projects didn’t load');
  endFault();

  await pressButtons('Retry');

  expect(await screen.findByText('Linen capsule')).toBeOnTheScreen();
});

it('saves every thumbnail before the list is opened', async () => {
  createTestProject(api, { owner, items: [{}, { kind: 'pdf' }] });

  const { device } = await renderApp({ api, user: owner });

  const listThumbnails = () =>
    device.fileSystem.listAllPaths().filter((path) => path.endsWith('.thumbnail'));
  await waitFor(() => expect(listThumbnails()).toHaveLength(2));
});

it('requires a title for a new project', async () => {
  await renderProjects();

  await pressButtons('New project', 'Create project');

  expect(await screen.findByText('Give your project a title.')).toBeOnTheScreen();
});

it('joins the lines of a pasted title', async () => {
  const { api } = await renderProjects();
  await pressButtons('New project');

  await userEvent.paste(await screen.findByLabelText('Title'), 'Linen\r\ncapsule\n');
  await pressButtons('Create project');

  await waitFor(() =>
    expect(api.database.projects.listRows()).toMatchObject([{ title: 'Linen capsule' }]),
  );
});

it('lists a project that was created offline as not synced', async () => {
  const { device } = await renderProjects();
  await pressButtons('Start a project');
  await act(async () => device.setNetwork('offline'));

  await userEvent.paste(await screen.findByLabelText('Title'), 'Linen capsule');
  await pressButtons('Create project');
  await screen.findByText('Add your first piece');
  await pressButtons('Back');

  expect(await screen.findByRole('button', { name: /Linen capsule/ })).toHaveTextContent(
    /Not synced yet/,
  );
});

describe('in a course’s outline', () => {
  let courseId;

  beforeEach(() => {
    const course = createTestCourse(api, { discipline: 'interior' });
    createTestEnrollment(api, { student: owner, course });
    courseId = course.id;
  });

  const renderOutline = () =>
    renderApp({ api, user: owner, route: { name: 'CourseOutline', params: { courseId } } });

  it('lists only the linked projects', async () => {
    createTestProject(api, { owner });
    createTestProject(api, { owner, title: 'Reading corner', courseId });

    await renderOutline();

    expect(await screen.findByText('Reading corner')).toBeOnTheScreen();
    expect(screen.queryByText('Linen capsule')).toBeNull();
  });

  it('creates a project without the course when None is selected', async () => {
    await renderOutline();
    await pressButtons(/Start a project/);
    await userEvent.paste(await screen.findByLabelText('Title'), 'Reading corner');

    await selectOption('None');
    await pressButtons('Create project');

    await waitFor(() => expect(getStoredProject(api).courseId).toBeNull());
  });

  it('creates a project with the course and its discipline', async () => {
    await renderOutline();

    await pressButtons(/Start a project/);
    await userEvent.paste(await screen.findByLabelText('Title'), ' Reading corner ');
    await pressButtons('Create project');

    const expectedValues = { title: 'Reading corner', discipline: 'interior', courseId };
    await waitFor(() => expect(getStoredProject(api)).toMatchObject(expectedValues));
  });
});

it('loads a new project on pull to refresh', async () => {
  await renderProjects();
  await screen.findByText('Start your first project');
  createTestProject(api, { owner });

  await pullToRefresh();

  expect(await screen.findByText('Linen capsule')).toBeOnTheScreen();
});
