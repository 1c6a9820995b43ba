import { expect } from '@playwright/test';
import { pressButton } from '../support/controls';
import { captureListStates, captureScreen, test } from '../support/screenshot-test';
import { openApplications, openRoster } from '../support/staff-lists';

const COURSE_TITLE = 'Draping and Silhouette';
const APPLICATIONS_URL = /\/enrollments\?/;
const ROSTER_URL = /\/roster\?/;
const LONG_STUDENT = {
  fullName: 'María de los Ángeles Fernández de Córdoba y Montenegro-Villaverde',
  email: 'maria.de.los.angeles.fernandez.de.cordoba@students.example.com',
  phone: '+34 600 555 010',
};

test('enrollment queue', async ({ page, phone, staff }) => {
  await openApplications(phone, staff);
  await page.getByText('Meera Kapoor').scrollIntoViewIfNeeded();
  await captureScreen(page, 'applications');

  await pressButton(page, 'Approve Daniel Okafor');
  await expect(page.getByText('Course is full.')).toBeVisible();
  await captureScreen(page, 'applications-course-full');

  await pressButton(page, 'Reject Daniel Okafor');
  await captureScreen(page, 'applications-reject');

  await page.mouse.click(195, 30);
  await pressButton(page, /Edit seats/);
  await captureScreen(page, 'applications-edit-seats');
});

test('enrollment queue with a long name and refused decisions', async ({ page, phone, staff }) => {
  await page.route(APPLICATIONS_URL, async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.items[0].student, LONG_STUDENT);
    await route.fulfill({ json });
  });
  await page.route(/\/enrollments\/[\da-f-]{36}$/, (route) =>
    route.fulfill({ status: 409, json: { code: 'already_decided', message: '' } }),
  );
  await openApplications(phone, staff);
  await pressButton(page, /Approve María/);
  await expect(page.getByText(/already been decided/)).toBeVisible();
  await captureScreen(page, 'applications-already-decided');

  await phone.setNetwork('offline');
  await page
    .getByRole('button', { name: /^Approve (?!all)/ })
    .first()
    .click();
  await captureScreen(page, 'applications-offline');
});

test('enrollment queue states', async ({ page, phone, staff }) => {
  await page.route(/application-counts$/, (route) => route.fulfill({ json: { courses: [] } }));
  await captureListStates(page, {
    name: 'applications',
    url: APPLICATIONS_URL,
    openList: () => openApplications(phone, staff),
  });
});

test('roster', async ({ page, phone, staff }) => {
  await openRoster(phone, staff, COURSE_TITLE);
  await page.getByText('Rohan Shah').scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster');

  await page.getByLabel('Search students').fill('Quentin');
  await captureScreen(page, 'roster-no-match');

  await pressButton(page, 'Show all students');
  await pressButton(page, /Rohan Shah/);
  await captureScreen(page, 'roster-student');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Withdraw from course');
  await captureScreen(page, 'roster-withdraw');
});

test('roster states', async ({ page, phone, staff }) => {
  const summary = { studentCount: 0, averageProgressPct: 0, behindCount: 0 };
  await captureListStates(page, {
    name: 'roster',
    url: ROSTER_URL,
    emptyPage: { summary, gradeLabels: [] },
    openList: () => openRoster(phone, staff, COURSE_TITLE),
  });
});

test('grade entry', async ({ page, phone, staff }) => {
  await openRoster(phone, staff, COURSE_TITLE);
  await pressButton(page, /Asha Verma/);
  await pressButton(page, 'Add grade');
  await pressButton(page, 'Save grade');
  await captureScreen(page, 'grade-entry-errors');

  await page.getByRole('radio', { name: 'First toile fitting' }).click();
  await page.getByRole('radio', { name: 'A', exact: true }).click();
  await page
    .getByLabel('Remarks')
    .fill('The cowl falls cleanly. Ease the left side seam before you cut the silk.');
  await captureScreen(page, 'grade-entry');

  // The grade stays in the phone's queue, so the demo data does not change.
  await phone.setNetwork('offline');
  await pressButton(page, 'Save grade');
  await captureScreen(page, 'grade-entry-offline');

  await page
    .getByRole('button', { name: /^Correct/ })
    .first()
    .click();
  await captureScreen(page, 'grade-entry-correction');

  await pressButton(page, 'Delete grade');
  await captureScreen(page, 'grade-entry-delete');
  await expect(page.getByRole('dialog', { name: 'Delete this grade?' })).toBeVisible();
});
