import { screen, waitFor } from '@testing-library/react-native';
import { getStoredProject, renderProject } from '@dev/testing/project-screens';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { fillField, pressButton } from '@dev/testing/user-actions';

let api;

beforeEach(async () => {
  const { project, ...app } = await renderProject({ title: 'Coat', description: 'Wool' });
  api = app.api;
  await app.openScreen('ProjectDetails', { projectId: project.id });
  api.database.projects.updateRow(project.id, { description: 'Linen' });
  await refreshQueries();
});

it('shows another phone’s text in an untouched field', async () => {
  expect(await screen.findByDisplayValue('Linen')).toBeOnTheScreen();
});

it('autosaves only what the student typed', async () => {
  await screen.findByDisplayValue('Linen');

  await fillField('Title', 'Jacket');
  await pressButton('Done');

  await waitFor(() =>
    expect(api.listRequests('PATCH /projects/{id}').map(({ body }) => body)).toEqual([
      { title: 'Jacket', expectedValues: { title: 'Coat' } },
    ]),
  );
});

it('keeps a trailing space that the saved text lacks', async () => {
  await fillField('Title', 'Summer ');

  await waitFor(() => expect(getStoredProject(api).title).toBe('Summer'));

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'Summer ');
});
