import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { updatePortfolio } from '../fakes/api/resources/portfolio';
import { createTestStudent } from './factories';
import { createTestApi } from './fakes';
import { createTestProject } from './project-factories';
import { renderApp } from './render-app';

/** A student with one project, whose items with `selectedCaptions` are in the portfolio. */
export function createTestPortfolio(
  api,
  {
    captions = ['Dress', 'Jacket', 'Skirt'],
    selectedCaptions = ['Dress', 'Jacket'],
    profile,
    projectValues,
    ...fields
  } = {},
) {
  const owner = createTestStudent(api, profile);
  const items = captions.map((caption) => ({ caption }));
  const project = createTestProject(api, { owner, items, ...projectValues });
  const itemIds = project.items
    .filter(({ caption }) => selectedCaptions.includes(caption))
    .map(({ id }) => id);
  updatePortfolio(api.database, owner.id, { title: 'Cloth and Climate', itemIds, ...fields });
  return { owner, project };
}

/** Opens the Portfolio tab. Takes the values of `createTestPortfolio`. */
export async function renderPortfolio(values) {
  const api = createTestApi();
  const { owner, project } = createTestPortfolio(api, values);
  const app = await renderApp({ api, user: owner });

  async function openPortfolio() {
    await userEvent.press(await screen.findByRole('tab', { name: 'Portfolio' }));
    await screen.findByRole('switch');
  }
  await openPortfolio();

  return {
    ...app,
    project,
    openPortfolio,
    expectServerPortfolio: (expectedValues) =>
      waitFor(() => expect(api.database.portfolios.listRows()).toMatchObject([expectedValues])),
  };
}
