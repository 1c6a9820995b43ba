import { expect } from '@playwright/test';
import { signInUser } from '@dev/api-user';
import { DEMO_PASSWORD, TUTOR_LOGIN } from '@dev/seed/logins';
import { fillField, getButton, pressButton } from './support/controls';
import { addCourse } from './support/course-editor';
import { receiveInvitationUrl, submitInvitationForm } from './support/invitations';
import { test } from './support/test';

const STUDENTS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXY', (initial, index) => ({
  fullName: `Nia ${initial}`,
  email: `nia${index}@example.com`,
  password: DEMO_PASSWORD,
}));
const CLASS_LIST = [
  'Name\tEmail',
  ...STUDENTS.map(({ fullName, email }) => `${fullName}\t${email}`),
].join('\r\n');

test('one staff member brings in a second tutor and a class of 25', async ({
  page,
  phone,
  secondPhone,
  request,
  server,
  staff,
}) => {
  test.slow();
  await phone.launchAppAs(staff);

  await test.step('the tutor sets a password on the hosted page', async () => {
    await pressButton(page, 'Staff');
    await pressButton(page, 'Invite a colleague');
    await fillField(page, 'Email', TUTOR_LOGIN.email);
    await page.getByLabel('Your password').fill(DEMO_PASSWORD);
    await pressButton(page, 'Send invitation');
    await secondPhone.page.goto((await receiveInvitationUrl(server, TUTOR_LOGIN.email)).href);
    await submitInvitationForm(secondPhone.page, TUTOR_LOGIN);
    await expect(secondPhone.page.getByRole('heading')).toHaveText('Welcome to the staff');
    await pressButton(page, 'Back');
  });

  await test.step('a new course gets the tutor and a pasted class list', async () => {
    await addCourse(page, 'Millinery');
    await page.getByRole('tab', { name: 'Details' }).click();
    await fillField(page, 'Seats', '25');
    await pressButton(page, 'Save changes');
    await pressButton(page, /^Tutors/);
    await page.getByRole('switch', { name: TUTOR_LOGIN.fullName }).click();
    await pressButton(page, 'Done');
    await page.getByRole('tab', { name: 'Students' }).click();
    await pressButton(page, /^Invite students/);
    await fillField(page, 'Class list', CLASS_LIST);
    await pressButton(page, 'Send 25 invitations');
    await pressButton(page, 'Done');
    await expect(getButton(page, /^25 haven’t answered/)).toBeVisible();
  });

  await test.step('one student accepts in the app, and the others on the hosted page', async () => {
    const [firstStudent, ...otherStudents] = STUDENTS;
    const { search } = await receiveInvitationUrl(server, firstStudent.email);
    await secondPhone.launchApp(`/invitation${search}`);
    await submitInvitationForm(secondPhone.page, firstStudent);
    await pressButton(secondPhone.page, /Millinery/);
    await expect(secondPhone.page.getByText('Ines Duarte, Marco Bellini')).toBeVisible();
    for (const form of otherStudents) {
      const { href } = await receiveInvitationUrl(server, form.email);
      await expect(await request.post(href, { form })).toBeOK();
    }
  });

  await test.step('the tutor grades each student through the API', async () => {
    const { api } = await signInUser(server.url, TUTOR_LOGIN);
    const { data } = await api.GET('/enrollments?status=active');
    expect(data.items).toHaveLength(25);
    for (const { id } of data.items) {
      await api.POST(`/enrollments/${id}/grades`, { body: { label: 'First toile', grade: 'B' } });
    }
  });
});
