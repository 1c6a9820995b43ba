import { screen, waitFor } from '@testing-library/react-native';
import { upsertPosition } from '@dev/fakes/api/resources/positions';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';
import { listSentPositions, playVideoTo, sendPageChanges } from '@dev/testing/viewer-events';

const LATER_TIME = '2025-03-05T10:00:00.000Z';

/** Starts on Home, whose Continue learning card offers position 2 in a material of `type`. */
async function renderContinueCard(type) {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, { modules: [{ materials: [{ type }] }] });
  createTestEnrollment(api, { student, course });
  const saveOtherPhonePosition = (position, viewedAt) =>
    upsertPosition(api.database, student.id, course.modules[0].materials[0].id, {
      position,
      viewedAt,
    });
  saveOtherPhonePosition(2, '2025-03-04T10:00:00.000Z');

  const app = await renderApp({ api, user: student });
  await screen.findByText('Continue learning');
  // The outline shows that the course content is in the cache.
  await app.openScreen('CourseOutline', { courseId: course.id });
  await screen.findByRole('button', { name: 'Continue module 1' });
  await pressButton('Back');
  return { ...app, saveOtherPhonePosition };
}

/** Presses Continue learning before this phone has heard of the other phone's `position`. */
async function continueFromStaleCard(type, position) {
  const app = await renderContinueCard(type);
  app.saveOtherPhonePosition(position, LATER_TIME);
  await pressButton(/Continue learning/);
  return app;
}

/** Resumes page 2 from the dashboard, and returns there after reading to page 4 offline. */
async function readPdfOffline() {
  const { api, device, saveOtherPhonePosition } = await renderContinueCard('pdf');
  await pressButton(/page 2 of 12/);
  await screen.findByText('Text of page 2');
  device.setNetwork('offline');
  await sendPageChanges(4);
  await pressButton('Back');
  await screen.findByText('PDF · page 4 of 12');

  async function reconnectPhone() {
    device.setNetwork('wifi');
    await waitFor(() =>
      expect(api.listRequests('PUT /materials/{id}/position').at(-1).body.position).toBe(4),
    );
  }
  return { api, saveOtherPhonePosition, reconnectPhone };
}

it('offers another phone’s page that was viewed later and synced earlier', async () => {
  const { saveOtherPhonePosition, reconnectPhone } = await readPdfOffline();
  saveOtherPhonePosition(9, new Date().toISOString());

  await reconnectPhone();

  expect(await screen.findByText('PDF · page 9 of 12')).toBeOnTheScreen();
});

it('replaces another phone’s page that was viewed earlier', async () => {
  const { api, saveOtherPhonePosition, reconnectPhone } = await readPdfOffline();
  saveOtherPhonePosition(9, LATER_TIME);

  await reconnectPhone();

  await waitFor(() => expect(api.database.positions.listRows()).toMatchObject([{ position: 4 }]));
});

it('offers another phone’s page in a PDF that opened at a stale one', async () => {
  await continueFromStaleCard('pdf', 9);
  await screen.findByText('Text of page 2', { includeHiddenElements: true });

  await pressButton('Go to page 9');

  expect(await screen.findByText('Text of page 9')).toBeOnTheScreen();
});

it('keeps another phone’s page when the student declines it and leaves', async () => {
  const { api } = await continueFromStaleCard('pdf', 9);

  await pressButton('Stay here');
  await screen.findByText('Text of page 2');
  await pressButton('Back');

  expect(await screen.findByText('PDF · page 9 of 12')).toBeOnTheScreen();
  expect(listSentPositions(api)).toEqual([]);
});

it('saves nothing while a video plays behind the offer of another phone’s second', async () => {
  const { api } = await continueFromStaleCard('video', 200);
  await screen.findByRole('button', { name: 'Go to 3:20' });
  await playVideoTo(40);

  await pressButton('Go to 3:20');
  await playVideoTo(210);

  await waitFor(() => expect(listSentPositions(api)).toEqual([210]));
});
