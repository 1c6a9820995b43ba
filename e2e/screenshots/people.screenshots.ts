import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '@dev/seed/logins';
import { executeStatement } from '../../server/test/support/scratch-database';
import { fillField, pressButton } from '../support/controls';
import { createCourse } from '../support/course-factories';
import { receiveInvitationUrl, submitInvitationForm } from '../support/invitations';
import { captureScreen, test } from '../support/screenshot-test';
import { openRoster } from '../support/staff-lists';

const CLASS_LIST = `Name\tEmail
Lucía Ferrer\tlucia@example.com
Kofi Mensah\tkofi@example
Asha Verma\tasha@example.com
wen.zhao@example.com
LUCIA@example.com`;

test('staff list', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await pressButton(page, 'Staff');
  await expect(page.getByText('Marco Bellini')).toBeVisible();
  await captureScreen(page, 'people-staff');

  await pressButton(page, /Marco Bellini/);
  await captureScreen(page, 'people-staff-actions');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'people-staff-deactivate');

  await phone.launchApp();
  await pressButton(page, 'Staff');
  await phone.setNetwork('offline');
  await pressButton(page, 'Invite a colleague');
  await fillField(page, 'Email', 'leila@example.com');
  await page.getByLabel('Your password').fill(DEMO_PASSWORD);
  await pressButton(page, 'Send invitation');
  await captureScreen(page, 'people-staff-invite-offline');
});

test('staff list states', async ({ page, phone, staff }) => {
  const pendingRoutes = [];
  await page.route('**/staff', (route) => pendingRoutes.push(route));
  await phone.launchAppAs(staff);
  await pressButton(page, 'Staff');
  await captureScreen(page, 'people-staff-loading');

  await pendingRoutes.at(-1).abort();
  await expect(page.getByText('The staff list didn’t load')).toBeVisible();
  await captureScreen(page, 'people-staff-error');

  // Only the response changes, so the demo tutor stays active for the other screenshots.
  const { data: directory } = await staff.api.GET('/staff');
  directory.members.find(({ fullName }) => fullName === 'Marco Bellini').isActive = false;
  await page.route('**/staff', (route) => route.fulfill({ json: directory }));
  await pressButton(page, 'Retry');
  await expect(page.getByText('Deactivated')).toBeVisible();
  await captureScreen(page, 'people-staff-deactivated');
});

test('revoking the last invitation', async ({ page, phone, staff }) => {
  const course = await createCourse(staff, { title: 'Millinery' });
  const emails = ['noor@example.com'];
  await staff.api.POST(`/courses/${course.id}/invitations`, { body: { emails } });
  await openRoster(phone, staff, 'Millinery');
  await pressButton(page, /hasn’t answered/);
  await pressButton(page, /noor@example\.com/);
  await pressButton(page, 'Revoke invitation');
  await pressButton(page.getByRole('dialog', { name: 'Revoke this invitation?' }), /^Revoke/);
  await expect(page.getByText('No invitations waiting')).toBeVisible();
  await captureScreen(page, 'people-unanswered-empty');
});

test('class list and tutors', async ({ page, phone, staff }) => {
  await phone.launchAppAs(staff);
  await pressButton(page, /Draping and Silhouette/);
  await page.getByRole('tab', { name: 'Students' }).click();
  await pressButton(page, /^Invite students/);
  await captureScreen(page, 'people-class-list-empty');
  await fillField(page, 'Class list', CLASS_LIST);
  await captureScreen(page, 'people-class-list');
  await pressButton(page, 'Send 3 invitations');
  await expect(page.getByText('Left out', { exact: true })).toBeVisible();
  await captureScreen(page, 'people-class-list-sent');

  await pressButton(page, 'Done');
  await captureScreen(page, 'people-roster');
  await pressButton(page, /haven’t answered/);
  await captureScreen(page, 'people-unanswered');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Details' }).click();
  await pressButton(page, /^Tutors/);
  await captureScreen(page, 'people-tutors');
});

test('decisions', async ({ page, phone, staff }) => {
  // The demo applications stay undecided for the other screenshots.
  await page.route('**/enrollments/approve', (route) => {
    const [remainingId, ...approvedIds] = route.request().postDataJSON().ids;
    return route.fulfill({ json: { approvedIds, remainingIds: [remainingId] } });
  });
  await phone.launchAppAs(staff);
  await page.getByRole('tab', { name: /^Applications/ }).click();
  await pressButton(page, 'Approve all');
  await captureScreen(page, 'people-approve-all');
  await pressButton(page, 'Approve applicants');
  await captureScreen(page, 'people-approve-all-result');

  await pressButton(page, 'Done');
  await page
    .getByRole('button', { name: /^Reject / })
    .first()
    .click();
  await captureScreen(page, 'people-rejection');
});

test('tutors of a student’s course', async ({ page, phone, demoStudent }) => {
  await phone.launchAppAs(demoStudent);
  await pressButton(page, /^Draping and Silhouette/);
  await expect(page.getByText('Ines Duarte, Marco Bellini')).toBeVisible();
  await captureScreen(page, 'people-course-tutors');
});

test('invitation link', async ({ page, phone, server, staff, demoStudent }) => {
  const course = await createCourse(staff, { title: 'Millinery' });
  const invitee = { fullName: 'Kofi Mensah', email: 'kofi@example.com', password: DEMO_PASSWORD };
  const emails = [invitee.email, demoStudent.user.email];
  await staff.api.POST(`/courses/${course.id}/invitations`, { body: { emails } });
  const newAccountUrl = await receiveInvitationUrl(server, invitee.email);
  const existingAccountUrl = await receiveInvitationUrl(server, demoStudent.user.email);

  await phone.launchApp(`/invitation${newAccountUrl.search}`);
  await captureScreen(page, 'people-link-new');
  await phone.launchAppAs(demoStudent, `/invitation${existingAccountUrl.search}`);
  await captureScreen(page, 'people-link-existing');
  await phone.launchApp(`/invitation${newAccountUrl.search}`);
  await captureScreen(page, 'people-link-other-account');

  await page.goto(existingAccountUrl.href);
  await captureScreen(page, 'people-page-existing');
  await page.goto(newAccountUrl.href);
  await captureScreen(page, 'people-page-new');
  await submitInvitationForm(page, invitee);
  await captureScreen(page, 'people-page-accepted');
  await page.goto(newAccountUrl.href);
  await captureScreen(page, 'people-page-used');

  await executeStatement(
    server.databaseUrl,
    `update invitations set expires_at = now() where course_id = '${course.id}'`,
  );
  await page.goto(existingAccountUrl.href);
  await captureScreen(page, 'people-page-expired');
  await phone.launchApp(`/invitation${existingAccountUrl.search}`);
  await expect(page.getByText('This invitation has expired')).toBeVisible();
  await captureScreen(page, 'people-link-expired');
});
