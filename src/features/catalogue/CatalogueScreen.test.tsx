import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderApp } from '@dev/testing/render-app';
import { pressButton, pullToRefresh } from '@dev/testing/user-actions';

const route = { name: 'Catalogue' };

const searchCourses = (text) => userEvent.paste(screen.getByRole('searchbox'), text);
const selectChip = (name) => userEvent.press(screen.getByRole('radio', { name }));

const getTexts = (card) =>
  within(card)
    .getAllByText(/./)
    .map((text) => text.props.children);
const findCardTexts = async () => getTexts(await screen.findByRole('button', { name: / weeks/ }));

function expectTitles(expectedTitles) {
  return waitFor(() => {
    const cards = screen.queryAllByRole('button', { name: / weeks/ });
    const titles = cards.map((card) => getTexts(card)[0]);
    expect(titles.sort()).toEqual(expectedTitles);
  });
}

async function renderCatalogue() {
  const api = createTestApi();
  createTestCourse(api, { title: 'Men’s Tailoring' });
  createTestCourse(api, { title: '100% Linen' });
  createTestCourse(api, { title: 'Café Décor', discipline: 'interior' });
  createTestCourse(api, { title: 'Linen at Home', discipline: 'interior' });
  const app = await renderApp({ api, route });
  await screen.findByText('Café Décor');
  return app;
}

it('shows a course’s level, duration, seats and discipline', async () => {
  const api = createTestApi();
  createTestCourse(api, { seatLimit: 3 });

  await renderApp({ api, route });

  expect(await findCardTexts()).toEqual([
    'Draping and Silhouette',
    'Diploma · 12 weeks',
    '3 seats left',
    'Fashion',
  ]);
});

it.each([
  ['applied', 'Applied'],
  ['rejected', 'Not accepted'],
])('shows the student’s own status %s', async (status, expectedText) => {
  const api = createTestApi();
  const student = createTestStudent(api);
  createTestEnrollment(api, { student, course: createTestCourse(api), status });
  await renderApp({ api, user: student });

  await userEvent.press(screen.getByRole('tab', { name: 'Courses' }));

  expect(await findCardTexts()).toContain(expectedText);
});

it('filters by discipline', async () => {
  await renderCatalogue();

  await selectChip('Fashion');

  await expectTitles(['100% Linen', 'Men’s Tailoring']);
});

it.each([
  [' DECOR  cafe', 'Café Décor'],
  ["men's", 'Men’s Tailoring'],
  ['%', '100% Linen'],
])('finds "%s" without another request', async (text, expectedTitle) => {
  const { api } = await renderCatalogue();

  await searchCourses(text);

  await expectTitles([expectedTitle]);
  expect(api.listRequests('GET /courses')).toHaveLength(1);
});

it('shows the empty state regardless of the filter', async () => {
  await renderApp({ route });

  await searchCourses('linen');

  expect(await screen.findByText('No courses published yet.')).toBeOnTheScreen();
});

it('clears a filter that matches no course', async () => {
  await renderCatalogue();
  await selectChip('Interior');
  await searchCourses('tailoring');
  await screen.findByText('No courses match');

  await pressButton('Show all courses');

  await expectTitles(['100% Linen', 'Café Décor', 'Linen at Home', 'Men’s Tailoring']);
});

describe('after an offline restart', () => {
  beforeEach(async () => {
    const app = await renderCatalogue();
    app.device.setNetwork('offline');
    await app.restartApp();
    await app.openScreen('Catalogue');
  });

  it('filters the saved list', async () => {
    await selectChip('Interior');
    await searchCourses('linen');

    await expectTitles(['Linen at Home']);
  });

  it('shows the offline banner', async () => {
    expect(await screen.findByText('Offline — showing saved data.')).toBeOnTheScreen();
  });
});

it('loads the courses on Retry after a failure', async () => {
  const api = createTestApi();
  createTestCourse(api);
  api.dropRequests('GET /courses', { count: 1 });
  await renderApp({ api, route });

  await pressButton('Retry');

  await expectTitles(['Draping and Silhouette']);
});

describe('with more courses than one page', () => {
  async function renderLongCatalogue() {
    const api = createTestApi();
    for (let number = 101; number <= 160; number += 1)
      createTestCourse(api, { title: `Studio ${number}` });
    const app = await renderApp({ api, route });
    await screen.findByText('Studio 101');
    return app;
  }

  it('searches the server for a course on a later page', async () => {
    await renderLongCatalogue();

    await searchCourses('160');

    expect(screen.queryByText('No courses match')).toBeNull();
    await expectTitles(['Studio 160']);
  });

  it('keeps every loaded page saved through an online restart', async () => {
    const app = await renderLongCatalogue();
    const waitForSavedTitle = (title) =>
      waitFor(async () => {
        const { cache } = await openTestSession(app);
        await cache.restoreQueries(['catalogue']);
        expect(JSON.stringify(cache.queryClient.getQueryData(['catalogue']))).toContain(title);
      });
    fireEvent(screen.getByText('Studio 101'), 'endReached');
    await waitForSavedTitle('Studio 160');
    createTestCourse(app.api, { title: 'Atelier' });

    await app.restartApp();
    await app.openScreen('Catalogue');
    await waitForSavedTitle('Atelier');

    await waitForSavedTitle('Studio 160');
  });

  it('shows the saved matches when the server search fails', async () => {
    const { api } = await renderLongCatalogue();
    api.dropRequests('GET /courses');

    await searchCourses('140');

    expect(await screen.findByText('Couldn’t refresh this saved copy.')).toBeOnTheScreen();
    await expectTitles(['Studio 140']);
  });
});

it('loads a new course on pull to refresh', async () => {
  const { api } = await renderCatalogue();
  createTestCourse(api, { title: 'Atelier' });

  await pullToRefresh();

  expect(await screen.findByText('Atelier')).toBeOnTheScreen();
});
