import { screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/render-app';
import { createSubmittingStudent } from '@dev/testing/submitting-student';
import { pressButtons } from '@dev/testing/user-actions';

it('opens from its module, with its instructions', async () => {
  const { api, user, course, milestone } = createSubmittingStudent({
    instructions: 'Drape a **bias** dress.',
  });
  const moduleId = course.modules[0].id;
  api.database.milestones.updateRow(milestone.id, { moduleId });
  await renderApp({
    api,
    user,
    route: { name: 'Module', params: { courseId: course.id, moduleId } },
  });

  await pressButtons(/First toile/);

  expect(await screen.findByText('Drape a bias dress.')).toBeOnTheScreen();
});

it('saves the images of the instructions before the screen opens', async () => {
  const { api, user } = createSubmittingStudent();
  const image = createTestFile(api, { kind: 'image' });
  api.stubResponses('GET /courses/{id}/outline', (outline) => ({
    ...outline,
    milestones: [{ ...outline.milestones[0], images: [image] }],
  }));

  await renderApp({ api, user });

  await waitFor(() => expect(api.listRequests(`GET /files/${image.fileKey}`)).toHaveLength(1));
});

it('completes a milestone that takes no submission', async () => {
  const { api, user, route } = createSubmittingStudent({ requiresSubmission: false });
  await renderApp({ api, user, route });

  await pressButtons('Mark as done');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.queryByText(/hand(ed)? in/i, { includeHiddenElements: true })).toBeNull();
});

it('says that a deleted milestone has been removed', async () => {
  const { api, user, milestone, route } = createSubmittingStudent();
  api.database.milestones.deleteRow(milestone.id);

  await renderApp({ api, user, route });

  expect(await screen.findByText('This milestone has been removed')).toBeOnTheScreen();
});
