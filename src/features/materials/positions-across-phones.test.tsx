import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { upsertPosition } from '@dev/fakes/api/resources/positions';
import { createTestCourse, createTestEnrollment, createTestStudent } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { pressButton } from '@dev/testing/user-actions';

const MODULE = { materials: [{ type: 'pdf', title: 'Bias cutting handbook' }] };

/** Resumes page 2 from the dashboard, and returns there after reading to page 4 offline. */
async function readPdfOffline() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const course = createTestCourse(api, { modules: [MODULE] });
  createTestEnrollment(api, { student, course });
  const saveOtherPhonePosition = (position, viewedAt) =>
    upsertPosition(api.database, student.id, course.modules[0].materials[0].id, {
      position,
      viewedAt,
    });
  saveOtherPhonePosition(2, '2025-03-04T10:00:00.000Z');

  const { device } = await renderApp({ api, user: student });
  await pressButton(/page 2 of 12/);
  await screen.findByText('Text of page 2');
  device.setNetwork('offline');
  const event = { type: 'pageChanged', pageNumber: 4 };
  await act(async () => fireEvent(screen.getByTestId('pdf-host'), 'event', event));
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
  saveOtherPhonePosition(9, '2025-03-05T10:00:00.000Z');

  await reconnectPhone();

  await waitFor(() => expect(api.database.positions.listRows()).toMatchObject([{ position: 4 }]));
});
