import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { updatePortfolio } from '@dev/fakes/api/resources/portfolio';
import { addWork } from '@dev/testing/project-screens';
import { renderPortfolio } from '@dev/testing/render-portfolio';
import { pressButtons, pressCheckbox } from '@dev/testing/user-actions';

it('changes only the order when another phone has added and removed items', async () => {
  const { api, project, expectServerPortfolio } = await renderPortfolio({
    captions: ['Dress', 'Jacket', 'Skirt', 'Coat'],
    selectedCaptions: ['Dress', 'Jacket', 'Skirt'],
  });
  const [dress, jacket, , coat] = project.items;
  updatePortfolio(api.database, project.ownerId, { itemIds: [dress.id, jacket.id, coat.id] });

  fireEvent(screen.getByRole('button', { name: 'Dress' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await expectServerPortfolio({ itemIds: [jacket.id, dress.id, coat.id] });
});

it('removes an item although the upload of another selected item fails', async () => {
  const { api, device, project, openScreen, expectServerPortfolio } = await renderPortfolio({
    visibility: 'institute',
  });
  api.failRequests('POST /files', { code: 'storage_full' });
  await openScreen('Project', { projectId: project.id });
  await addWork(device, [{}]);
  await pressButtons('Back', 'Pick work');
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Photo 4/ }));

  await pressButtons('Done', 'Dress', 'More options', 'Remove from portfolio');

  await expectServerPortfolio({ itemIds: [project.items[1].id] });
});

it('shows the selection of another phone in the open picker', async () => {
  const { api, device, project } = await renderPortfolio({ selectedCaptions: ['Dress'] });
  await pressButtons('Pick work');
  await act(async () => device.setNetwork('offline'));
  updatePortfolio(api.database, project.ownerId, { itemIds: [project.items[2].id] });

  await act(async () => device.setNetwork('wifi'));

  expect(await screen.findByRole('checkbox', { name: /^Skirt/, checked: true })).toBeOnTheScreen();
});

it('sends the pages that Choose pages opened with as expectedValues after a refresh', async () => {
  const { api, device, project } = await renderPortfolio({
    projectValues: { items: [{ caption: 'Dress', kind: 'pdf' }] },
  });
  await pressButtons('Dress', 'More options', /^Choose pages/);
  await pressCheckbox('Page 2');
  await act(async () => device.setNetwork('offline'));
  updatePortfolio(api.database, project.ownerId, {
    title: 'Refreshed',
    itemSettings: [
      { id: project.items[0].id, sectionId: null, hasOwnPage: false, pageNumbers: [3] },
    ],
  });
  await act(async () => device.setNetwork('wifi'));
  await screen.findByText('Refreshed', { includeHiddenElements: true });

  await pressButtons('Save');

  await waitFor(() =>
    expect(api.listRequests('PATCH /portfolio/items/{id}')).toMatchObject([
      { body: { pageNumbers: [1, 2], expectedValues: { pageNumbers: [1] } } },
    ]),
  );
});
