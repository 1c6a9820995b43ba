import { screen, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { fillField, pressButton } from '@dev/testing/user-actions';

let api;

beforeEach(async () => {
  api = createTestApi();
  const { id: courseId } = createTestCourse(api, { modules: [{ title: 'Tools' }] });
  await renderApp({
    api,
    user: createTestStaff(api),
    route: { name: 'CourseEditor', params: { courseId } },
  });
  await pressButton('Paste a list of modules');
});

it('adds the pasted modules after the existing ones', async () => {
  await fillField('Course outline', 'Week 1: Grain\n- Warp and weft\nWeek 2: Darts');

  await pressButton('Add 2 modules');

  await waitFor(() =>
    expect(api.database.modules.listRows()).toMatchObject([
      { title: 'Tools' },
      { title: 'Grain', summary: 'Warp and weft' },
      { title: 'Darts', summary: '' },
    ]),
  );
});

it.each([
  ['', 'Paste or type at least one module.'],
  [`Grain\n${'x'.repeat(121)}`, 'Shorten the title of module 2 to 120 characters.'],
  ['Grain\n'.repeat(101), 'This is 101 modules. Add at most 100 at a time.'],
])('refuses invalid outline %# as a whole', async (text, expectedMessage) => {
  await fillField('Course outline', text);

  await pressButton(/^Add .*modules$/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequests('POST /courses/{id}/modules')).toEqual([]);
});
