import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setModuleCompletion } from '@/features/learning/queries/progress.mutations';
import { createMaterialTarget } from '@/offline/downloads/download-target';
import {
  createTestCourse,
  createTestEnrollment,
  createTestStaff,
  createTestStudent,
} from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderApp } from '@dev/testing/render-app';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton, pressLastButton, pullToRefresh } from '@dev/testing/user-actions';
import { SignOutRow } from './components/SignOutRow';

const route = { name: 'Tabs', params: { screen: 'Profile' } };

let api, student, course;
beforeEach(() => {
  api = createTestApi();
  student = createTestStudent(api, { email: 'asha@example.com' });
  course = createTestCourse(api, { modules: [{ materials: [{ type: 'pdf' }] }, {}, {}] });
  createTestEnrollment(api, { student, course, completedModuleCount: 2 });
});

it('shows a student’s summary', async () => {
  await renderApp({ api, user: student, route });

  expect(await screen.findByText('asha@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Fashion student')).toBeOnTheScreen();
  expect(screen.getByText('2 done')).toBeOnTheScreen();
});

it('shows the storage usage, with a warning near the limit', async () => {
  api.stubResponses('GET /me/storage', { usedBytes: 950_000_000, limitBytes: 1_000_000_000 });

  await renderApp({ api, user: student, route });

  expect(await screen.findByText('950 MB of 1 GB used')).toBeOnTheScreen();
  expect(screen.getByText(/running out of room/)).toBeOnTheScreen();
});

it('shows the staff role', async () => {
  await renderApp({ api, user: createTestStaff(api), route });

  expect(await screen.findByText('Institute staff')).toBeOnTheScreen();
});

it('requests no dashboard for staff', async () => {
  await renderApp({ api, user: createTestStaff(api), route });

  await screen.findByText('Institute staff');
  expect(api.listRequests('GET /dashboard')).toEqual([]);
});

it('keeps the chosen appearance after a restart', async () => {
  const app = await renderApp({ api, user: student, route });
  await pressLastButton('Appearance');

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await app.restartApp();

  await app.openScreen(route.name, route.params);
  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark$/);
});

it('enables reminders', async () => {
  await renderApp({ api, user: student, route });

  await userEvent.press(await screen.findByRole('switch', { name: /reminders/i, checked: false }));

  expect(
    await screen.findByRole('switch', { name: /reminders/i, checked: true }),
  ).toBeOnTheScreen();
});

it('opens Downloads', async () => {
  await renderApp({ api, user: student, route });

  await pressLastButton('Downloads');

  expect(await screen.findByText('Nothing downloaded yet')).toBeOnTheScreen();
});

describe('signing out', () => {
  async function openSignOutSheet(session) {
    await renderComponent(<SignOutRow />, session);
    await pressLastButton('Sign out');
  }

  it('works when the profile cannot load', async () => {
    api.dropRequests('*');
    await renderApp({ api, user: student, route });
    await screen.findByText('Your profile didn’t load');
    await pressLastButton('Sign out');

    await pressLastButton('Sign out');

    expect(await screen.findByText('From first sketch to final portfolio.')).toBeOnTheScreen();
  });

  it('counts the unsent edits and uploads first', async () => {
    const session = await openTestSession({ api, user: student });
    const { device, mutationQueue, uploadQueue } = session;
    device.setNetwork('offline');
    for (const { id, title } of course.modules.slice(0, 2)) {
      const payload = { courseId: course.id, moduleId: id, moduleTitle: title, completedAt: null };
      await mutationQueue.enqueueMutation(setModuleCompletion, payload);
    }
    await device.fileSystem.writeFile('toile.jpg', 'pixels');
    const uri = await device.fileSystem.getUri('toile.jpg');
    await uploadQueue.enqueueUpload({
      uri,
      purpose: 'work',
      name: 'toile.jpg',
      mime: 'image/jpeg',
    });

    await openSignOutSheet(session);

    expect(screen.getByText('2 changes haven’t been sent and will be lost.')).toBeOnTheScreen();
    expect(screen.getByText('1 upload hasn’t been sent and will be lost.')).toBeOnTheScreen();
  });

  describe('with a download', () => {
    let session;
    beforeEach(async () => {
      const [material] = course.modules[0].materials;
      session = await openTestSession({ api, user: student });
      await session.downloadQueue.enqueueDownloads(createMaterialTarget(course.id, material), {});
      await waitFor(() =>
        expect(session.downloadQueue.store.getState()[material.id].savedFile).toBeTruthy(),
      );
      await openSignOutSheet(session);
    });

    async function confirmSignOut() {
      await pressLastButton('Sign out');
      await waitFor(() => expect(session.auth.store.getState().account).toBeNull());
    }

    it('keeps the file by default', async () => {
      await confirmSignOut();

      expect(session.device.fileSystem.listAllPaths()).toHaveLength(1);
    });

    it('deletes the file when the user chooses to', async () => {
      await userEvent.press(screen.getByRole('switch', { name: 'Remove downloads' }));

      await confirmSignOut();

      expect(session.device.fileSystem.listAllPaths()).toEqual([]);
    });
  });
});

it('loads a changed bio on pull to refresh', async () => {
  await renderApp({ api, user: student, route });
  await screen.findByText('asha@example.com');
  api.database.users.updateRow(student.id, { bio: 'Knitwear' });

  await pullToRefresh();

  expect(await screen.findByText('Knitwear')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ api, user: student, route });

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith(`${api.url}/pages/privacy`);
});
