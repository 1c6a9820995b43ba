import { screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '@dev/testing/factories';
import { createTestNotification } from '@dev/testing/notification-factories';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { renderModuleWithMaterials } from '@dev/testing/render-material';
import { pressButton } from '@dev/testing/user-actions';

const VIDEO = { type: 'video', title: 'Cowl neck' };

async function replaceVideo({ api, student, module }) {
  const { id: materialId, title } = module.materials[0];
  const { fileKey } = createTestFile(api, { kind: 'video' });
  api.database.materials.updateRow(materialId, { fileKey });
  createTestNotification(api, {
    user: student,
    course: api.database.courses.getRow(module.courseId),
    type: 'content_changed',
    materialChanges: [{ materialId, title, type: 'replaced', version: fileKey, isOpened: false }],
  });
  await refreshQueries();
  await screen.findByText('Updated');
}

it('marks a replaced material in its module until it is opened', async () => {
  const app = await renderModuleWithMaterials([VIDEO]);
  await replaceVideo(app);

  await app.openMaterial();
  await pressButton('Back');

  await waitFor(() => expect(screen.queryByText('Updated')).toBeNull());
  await waitFor(() =>
    expect(app.api.listRequests('POST /notifications/opened-materials')).toHaveLength(1),
  );
});

it('opens the only changed material from its entry', async () => {
  const app = await renderModuleWithMaterials([VIDEO]);
  await replaceVideo(app);
  await app.openScreen('Notifications');

  await pressButton(/1 material replaced/);

  expect(app.getCurrentRoute().name).toBe('Material');
});

describe('an opened download that is outdated', () => {
  beforeEach(async () => {
    const app = await renderModuleWithMaterials([VIDEO]);
    await pressButton(/^Download Cowl neck/);
    await screen.findAllByText(/Downloaded|on this phone/);
    app.api.delayResponses('GET /files/{key}');
    await replaceVideo(app);
    await app.openMaterial();
  });

  it('has a notice in the player', async () => {
    expect(await screen.findByText('This copy is outdated')).toBeOnTheScreen();
  });

  it('stays marked as updated', async () => {
    await screen.findByText('This copy is outdated');

    await pressButton('Back');

    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });
});
