import { screen } from '@testing-library/react-native';
import { formatProject } from '../fakes/api/resources/work-items';
import { createTestStudent } from './factories';
import { createTestApi } from './fakes';
import { createTestProject } from './project-factories';
import { renderApp } from './render-app';
import { pressButtons } from './user-actions';

/** The only project in the fake API's database, with its items. */
export function getStoredProject({ database }) {
  return formatProject(database, database.projects.listRows()[0]);
}

/** Opens the editor of a project that has the `values` of `createTestProject`. */
export async function renderProject(values = {}) {
  const api = createTestApi();
  const owner = createTestStudent(api);
  const project = createTestProject(api, { owner, ...values });
  const route = { name: 'Project', params: { projectId: project.id } };
  const app = await renderApp({ api, user: owner, route });
  await screen.findByRole('button', { name: 'Add work' });
  return { ...app, project };
}

export function addWork(device, selection, source = 'Choose from gallery') {
  device.pickers.selectFiles(selection);
  return pressButtons('Add work', source);
}
