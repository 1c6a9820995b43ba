import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';

const PAGE_TEXTS = ['Contents', 'Fold the crêpe along the selvedge.', 'Hem it.'];
const PARAGRAPHS = 'Press first.\n\n'.repeat(100);
const LESSON_BODY = `${PARAGRAPHS}The **warp** is [strong](https://example.com/loom).\n\n${PARAGRAPHS}`;
const MODULE = {
  title: 'Grain and balance',
  materials: [
    { type: 'pdf', title: 'Handbook', file: { pageTexts: PAGE_TEXTS } },
    { type: 'text', title: 'Selvedge basics', body: LESSON_BODY },
  ],
};

async function renderSearch({ status = 'active', module = MODULE, prepareApi } = {}) {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, { title: 'Pattern Cutting', modules: [module] });
  const enrollment = createTestEnrollment(api, { student, course, status });
  prepareApi?.({ api, student, course });
  return { ...(await renderApp({ api, user: student, route: { name: 'Search' } })), enrollment };
}

const typeQuery = (query) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const pressText = async (text) => userEvent.press(await screen.findByText(text));

const isPdfTextPath = (path) => /\.(text|folded)$/.test(path);
const listPdfTextPaths = ({ device }) => device.fileSystem.listAllPaths().filter(isPdfTextPath);

async function renderWithSavedText() {
  const app = await renderSearch();
  typeQuery('crepe');
  await screen.findByText('Handbook');
  return { ...app, foldedPath: listPdfTextPaths(app).find((path) => path.endsWith('.folded')) };
}

async function reopenSearchOffline(app) {
  act(() => app.device.setNetwork('offline'));
  await app.restartApp();
  await app.openScreen('Search');
}

function endEnrollment({ api, enrollment }) {
  api.database.enrollments.updateRow(enrollment.id, { status: 'withdrawn' });
}

it.each([
  ['case', 'CRÊPE'],
  ['accents', 'crepe'],
])('ignores %s in a PDF page', async (_difference, query) => {
  await renderSearch();

  typeQuery(query);

  expect(await screen.findByText('Page 2')).toBeVisible();
});

it('finds a PDF page after an offline restart', async () => {
  await reopenSearchOffline(await renderWithSavedText());

  typeQuery('crepe');

  expect(await screen.findByText('Page 2')).toBeVisible();
});

it('searches a PDF whose folded text is missing and cannot be saved', async () => {
  const app = await renderWithSavedText();
  await app.device.fileSystem.deleteFile(app.foldedPath);
  app.device.fileSystem.setFreeBytes(0);
  await reopenSearchOffline(app);

  typeQuery('crepe');

  expect(await screen.findByText('Page 2')).toBeVisible();
});

it('folds the text that version 1.0.0 saved before Search opens', async () => {
  const { device, foldedPath, restartApp } = await renderWithSavedText();
  await device.fileSystem.deleteFile(foldedPath);

  await restartApp();

  await waitFor(async () =>
    expect(await device.fileSystem.readText(foldedPath)).toBe(
      '{"version":2,"pages":["contents","fold the crepe along the selvedge.","hem it."]}',
    ),
  );
});

it('folds the text again that an earlier version folded', async () => {
  const app = await renderWithSavedText();
  await app.device.fileSystem.writeFile(app.foldedPath, '{"pages":["","c r e p e",""]}');
  await reopenSearchOffline(app);

  typeQuery('crepe');

  expect(await screen.findByText('Page 2')).toBeVisible();
});

it('names a PDF once above its matching pages', async () => {
  const file = { pageTexts: ['Press the dart', 'Trim the dart'] };
  await renderSearch({ module: { materials: [{ type: 'pdf', title: 'Handbook', file }] } });

  typeQuery('dart');

  expect(await screen.findByText('Page 2')).toBeVisible();
  expect(screen.getAllByText('Handbook')).toHaveLength(1);
});

it('names the course of a result', async () => {
  await renderWithSavedText();

  expect(screen.getByRole('button', { name: /Handbook/ })).toHaveTextContent(/Pattern Cutting/);
});

it('marks a PDF that is not downloaded only while offline', async () => {
  const { device } = await renderWithSavedText();
  expect(screen.queryByText('Not downloaded')).toBeNull();

  act(() => device.setNetwork('offline'));

  expect(await screen.findByText('Not downloaded')).toBeVisible();
});

it('passes the query to the PDF as it was typed', async () => {
  const app = await renderSearch();
  typeQuery('Selv-edge');

  await pressText('Handbook');

  expect(app.getCurrentRoute().params.query).toBe('Selv-edge');
});

it('reads no PDF text at launch', async () => {
  const { device, foldedPath, restartApp } = await renderWithSavedText();
  const readText = jest.spyOn(device.fileSystem, 'readText');
  const getFileSize = jest.spyOn(device.fileSystem, 'getFileSize');

  await restartApp();
  await waitFor(() => expect(getFileSize).toHaveBeenCalledWith(foldedPath));

  expect(readText.mock.calls.flat().filter(isPdfTextPath)).toEqual([]);
});

it('matches one term in a title and another in its text', async () => {
  await renderSearch();

  typeQuery('basics warp');

  expect(await screen.findByText('Selvedge basics')).toBeVisible();
});

it('opens a PDF at the matching page', async () => {
  const app = await renderSearch();
  typeQuery('crepe');

  await pressText('Handbook');

  expect(app.getCurrentRoute().params).toMatchObject({ position: 2, query: 'crepe' });
});

it('opens a lesson at the matching paragraph', async () => {
  await renderSearch();
  typeQuery('warp is strong');

  await pressText('Selvedge basics');

  expect(await screen.findByRole('link', { name: 'strong' })).toBeOnTheScreen();
});

it('does not match the markup of a lesson', async () => {
  await renderSearch();

  typeQuery('loom');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('lists a title match before a page match', async () => {
  await renderSearch();

  typeQuery('selvedge');

  await screen.findByText('2 results in your courses');
  const titles = screen.getAllByText(/^(Handbook|Selvedge basics)$/);
  expect(titles.map((title) => title.props.children)).toEqual(['Selvedge basics', 'Handbook']);
});

it('limits the results to the chosen kind', async () => {
  await renderSearch();
  typeQuery('a');

  await pressText('Modules');

  expect(await screen.findByText('1 result in your courses')).toBeVisible();
});

it('finds a note', async () => {
  await renderSearch({
    prepareApi: ({ api, student, course }) =>
      api.database.notes.insertRow({
        id: 'note-1',
        ownerId: student.id,
        courseId: course.id,
        materialTitle: 'Handbook',
        pageNumber: 3,
        body: 'Buy chalk',
      }),
  });

  typeQuery('chalk');

  expect(await screen.findByText('Page 3 · Handbook')).toBeVisible();
});

it('finds nothing in a course after the enrollment ends', async () => {
  const app = await renderWithSavedText();
  endEnrollment(app);
  await app.restartApp();
  await screen.findByText(/You have no enrollments yet/);
  await app.openScreen('Search');

  typeQuery('crepe');

  expect(await screen.findByText('No matches')).toBeVisible();
});

it('removes the text of a course’s PDFs after the enrollment ends', async () => {
  const app = await renderWithSavedText();
  act(() => app.device.setNetwork('offline'));
  endEnrollment(app);

  act(() => app.device.setNetwork('wifi'));

  await waitFor(() => expect(listPdfTextPaths(app)).toEqual([]));
});

it('searches a PDF whose text failed to load once Retry succeeds', async () => {
  let endFault;
  await renderSearch({
    prepareApi: ({ api }) => (endFault = api.dropRequests('GET /files/{key}')),
  });
  typeQuery('crepe');
  await screen.findByText('1 PDF isn’t searchable yet.');
  endFault();

  await pressText('Retry');

  await waitFor(() => expect(screen.getByText('Handbook')).toBeVisible());
});

it('searches more PDFs than the first step of the index holds', async () => {
  const materials = Array.from({ length: 17 }, () => MODULE.materials[0]);
  await renderSearch({ module: { ...MODULE, materials } });

  typeQuery('crepe');

  expect(await screen.findByText('17 results in your courses')).toBeVisible();
});

it('marks the result count as partial while a PDF’s text is loading', async () => {
  await renderSearch({ prepareApi: ({ api }) => api.delayResponses('GET /files/{key}') });

  typeQuery('selvedge');

  expect(await screen.findByText('1 result so far…')).toBeVisible();
});

it('does not report "No matches" while a PDF’s text is being indexed', async () => {
  let endFault;
  const { device } = await renderSearch({
    prepareApi: ({ api }) => (endFault = api.delayResponses('GET /files/{key}')),
  });
  typeQuery('warp');
  await screen.findByText('Selvedge basics');
  const readText = jest.spyOn(device.fileSystem, 'readText').mockReturnValue(new Promise(() => {}));

  typeQuery('crepe');
  endFault();

  await waitFor(() => expect(readText).toHaveBeenCalled());
  expect(screen.queryByText('No matches')).toBeNull();
});
