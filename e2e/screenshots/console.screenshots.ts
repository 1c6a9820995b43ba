import { expect } from '@playwright/test';
import { fillField, getButton, pressButton } from '../support/controls';
import { createCourse, enrollStudent } from '../support/course-factories';
import { captureListStates, captureScreen, test } from '../support/screenshot-test';
import { openCourseList, openGradebook } from '../support/staff-lists';

const COURSE_TITLE = 'Draping and Silhouette';
const OUTLINE = `Tailoring, spring term
Week 1: Cloth and canvas
  • Choosing a wool, and shrinking it
Week 2: The jacket front
  • Pad stitching the lapel
Week 3: Setting the sleeve`;

test('Today and its lists', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await expect(page.getByText('My courses')).toBeVisible();
  await captureScreen(page, 'today');

  for (const [title, name] of [
    [/^Work to review/, 'today-work'],
    [/^Students behind/, 'today-behind'],
  ]) {
    await pressButton(page, title);
    await expect(getButton(page, /Elena Novak/).first()).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('Today’s states', async ({ page, phone, staff }) => {
  await captureListStates(page, {
    name: 'today',
    url: /\/console\/overview/,
    emptyPage: { isCatalogueEmpty: true, courses: [] },
    emptyTitle: 'Start your catalogue',
    openList: () => phone.launchAppAs(staff),
  });
});

test('gradebook and student', async ({ page, phone, staff }) => {
  await openGradebook(phone, staff, COURSE_TITLE);
  const gradeCell = getButton(page, /^Elena Novak, Grain samples/);
  await expect(gradeCell).toBeAttached();
  await captureScreen(page, 'gradebook');

  await gradeCell.click();
  await expect(page.getByText(/^Changed by/)).toBeVisible();
  await captureScreen(page, 'gradebook-history');

  await page.mouse.click(195, 30);
  await pressButton(page, 'Elena Novak');
  await expect(page.getByText('Handed in', { exact: true })).toBeVisible();
  await captureScreen(page, 'student');

  await pressButton(page, 'Back');
  await pressButton(page, 'Rohan Shah');
  await expect(page.getByText('Not handed in')).toBeVisible();
  await captureScreen(page, 'student-overdue');
});

test('gradebook states', async ({ page, phone, staff }) => {
  const summary = { studentCount: 0, ungradedCount: 0, behindCount: 0, labels: [] };
  await page.route(/\/gradebook\/summary/, (route) => route.fulfill({ json: summary }));
  await captureListStates(page, {
    name: 'gradebook',
    url: /\/gradebook\?/,
    openList: () => openGradebook(phone, staff, COURSE_TITLE),
  });
});

test('lists with nothing to show', async ({ page, phone, staff, registerStudent }) => {
  await page.route(/\/console\/(unreturned|overdue)/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.launchAppAs(staff);
  await pressButton(page, /^Work to review/);
  await captureScreen(page, 'today-work-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Students behind/);
  await captureScreen(page, 'today-behind-empty');

  const course = await createCourse(staff, { title: 'Shoemaking' });
  const { id } = await enrollStudent(staff, await registerStudent(), course);
  await openGradebook(phone, staff, course.title);
  await expect(page.getByText('No assessments yet')).toBeVisible();
  await captureScreen(page, 'gradebook-no-assessments');

  await staff.api.PATCH(`/enrollments/${id}`, { body: { action: 'withdraw' } });
  await staff.api.PATCH(`/courses/${course.id}`, { body: { published: false } });
  await pressButton(page, 'Back');
  await pressButton(page, /Asha Verma/);
  await expect(page.getByText('This student isn’t on the list')).toBeVisible();
  await captureScreen(page, 'student-missing');
});

test('course groups and a pasted outline', async ({ page, phone, staff }) => {
  await openCourseList(phone, staff);
  await expect(page.getByRole('heading', { name: 'Running' })).toBeVisible();
  await captureScreen(page, 'course-groups');

  await pressButton(page, new RegExp(`^${COURSE_TITLE}`));
  await expect(getButton(page, 'Add module')).toBeVisible();
  await captureScreen(page, 'modules-published');

  await pressButton(page, 'Paste a list of modules');
  await fillField(page, 'Course outline', OUTLINE);
  await captureScreen(page, 'outline-import');
});
