import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pick } from 'es-toolkit/object';
import { renderPortfolio } from '@dev/testing/render-portfolio';
import { pressButtons } from '@dev/testing/user-actions';

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

it('shows the pages offline, without the project’s title', async () => {
  const { device } = await renderPortfolio({ bio: 'Natural fibres.' });
  await act(async () => device.setNetwork('offline'));

  await pressButtons('Preview');

  expect(await screen.findByText('Natural fibres.')).toBeOnTheScreen();
  expect(screen.getByText(/^3 pages/)).toBeOnTheScreen();
  expect(screen.queryByText(/Linen capsule/)).toBeNull();
});

it('opens an item of a page in the viewer', async () => {
  await renderPortfolio();

  await pressButtons('Preview', 'Jacket');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

// React Native's Jest preset has a font scale of 2.
describe('with large text', () => {
  it('shows a transcript below each page', async () => {
    await renderPortfolio();

    await pressButtons('Preview');

    await screen.findByText('Pages');
    expect(await screen.findByRole('heading', { name: 'Cloth and Climate' })).toBeOnTheScreen();
  });

  it('shows only the page’s own text in the overview', async () => {
    await renderPortfolio();

    await pressButtons('Preview', 'Show the overview');

    expect(screen.getByText('Cloth and Climate')).toHaveStyle({
      fontFamily: 'Fraunces_400Regular',
    });
  });
});

it('sends the theme, orientation and cover', async () => {
  const { project, expectServerPortfolio } = await renderPortfolio();
  await pressButtons('Preview');

  await pressControl('radio', 'Studio');
  await pressButtons('Orientation and cover');
  await pressControl('radio', 'Portrait');
  await pressControl('radio', 'Jacket');

  await expectServerPortfolio({
    theme: 'studio',
    orientation: 'portrait',
    coverItemId: project.items[1].id,
  });
});

it('gives an item a page of its own', async () => {
  const { project, expectServerPortfolio } = await renderPortfolio();

  await pressButtons('Preview', 'Jacket', 'More options', 'Give it a page of its own');

  await expectServerPortfolio({ itemSettings: [{ id: project.items[1].id, hasOwnPage: true }] });
});

describe('the selected pages of a PDF', () => {
  let app;
  beforeEach(async () => {
    const items = [{ caption: 'Dress', kind: 'pdf' }];
    app = await renderPortfolio({ projectValues: { items } });
    await pressButtons('Dress', 'More options', /^Choose pages/);
    await pressControl('checkbox', 'Page 3');
    await pressControl('checkbox', 'Page 2');
    await pressControl('checkbox', 'Page 1');
    await pressButtons('Save');
  });

  it('are sent in ascending order', async () => {
    await app.expectServerPortfolio({ itemSettings: [{ pageNumbers: [2, 3] }] });
  });

  it('open in the reader from the preview', async () => {
    await screen.findByText('1 of 1');

    await pressButtons('Back', 'Preview', 'Dress · Page 3');

    await waitFor(() => expect(app.getCurrentRoute().params).toMatchObject({ startPageNumber: 3 }));
  });
});

it('opens a portfolio that release 1.1.0 saved, with its items in order', async () => {
  const { api, device, project, restartApp, openPortfolio } = await renderPortfolio();
  const [dress, , skirt] = project.items;
  const [row] = api.database.portfolios.listRows();
  const value = {
    ...pick(row, ['id', 'ownerId', 'title', 'bio', 'visibility', 'updatedAt']),
    itemIds: [skirt.id, dress.id],
    items: [skirt, dress],
  };
  await act(async () => device.setNetwork('offline'));
  await device.keyValueStorage.setItem(
    `users/${row.ownerId}/queries/portfolio`,
    JSON.stringify({ version: 1, value }),
  );

  await restartApp();
  await openPortfolio();
  await pressButtons('Preview');

  await screen.findByText('Dress');
  const images = screen.getAllByRole('button', { name: /^(Dress|Jacket|Skirt)$/ });
  expect(images.map((image) => image.props.accessibilityLabel)).toEqual(['Skirt', 'Dress']);
});
