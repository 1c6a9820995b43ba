import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { updatePortfolio } from '@dev/fakes/api/resources/portfolio';
import { renderPortfolio } from '@dev/testing/render-portfolio';
import { fillField, pressButtons } from '@dev/testing/user-actions';

const TAILORING = { id: 'tailoring', title: 'Tailoring', description: null };
const PRINT = { id: 'print', title: 'Print', description: null };
const sections = [TAILORING, PRINT];

describe('Add project', () => {
  it('adds the project’s work and text in 4 taps, including the tab', async () => {
    const { project, expectServerPortfolio } = await renderPortfolio({
      selectedCaptions: [],
      projectValues: { description: 'Cut from one cloth.' },
    });

    await pressButtons('Add project', /^Linen capsule/, 'Add to portfolio');

    await expectServerPortfolio({
      sections: [{ title: 'Linen capsule', description: 'Cut from one cloth.' }],
      itemIds: project.items.map(({ id }) => id),
      itemSettings: project.items.map(({ id }) => ({ id, sectionId: expect.any(String) })),
    });
  });

  it('keeps the project’s order when the portfolio already has some of its items', async () => {
    const { project, expectServerPortfolio } = await renderPortfolio({
      selectedCaptions: ['Skirt'],
    });

    await pressButtons('Add project', /^Linen capsule/, 'Add to portfolio');

    await expectServerPortfolio({ itemIds: project.items.map(({ id }) => id) });
  });

  it('selects only as many items as the portfolio’s limit allows', async () => {
    const captions = Array.from({ length: 41 }, (_, index) => `Look ${index + 1}`);
    await renderPortfolio({ captions, selectedCaptions: [] });

    await pressButtons('Add project', /^Linen capsule/);

    expect(await screen.findByText('40 of 40 pieces in your portfolio')).toBeOnTheScreen();
  });

  it('sends a section that was added offline before a restart', async () => {
    const { device, restartApp, openPortfolio, expectServerPortfolio } = await renderPortfolio();
    await act(async () => device.setNetwork('offline'));
    await pressButtons('Add project', /^Linen capsule/, 'Add to portfolio');
    await screen.findByRole('switch');

    await restartApp();
    await openPortfolio();
    expect(screen.getByRole('heading', { name: 'Linen capsule' })).toBeOnTheScreen();
    await act(async () => device.setNetwork('wifi'));

    await expectServerPortfolio({ itemSettings: Array(3).fill({ sectionId: expect.any(String) }) });
  });
});

it('adds a section with an item of the portfolio', async () => {
  const { project, expectServerPortfolio } = await renderPortfolio();

  await pressButtons('Add section');
  await fillField('Section title', ' Tailoring\u00a0');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Jacket' }));
  await pressButtons('Add to portfolio');

  await expectServerPortfolio({
    sections: [{ title: 'Tailoring' }],
    itemSettings: [{ id: project.items[1].id, sectionId: expect.any(String) }],
  });
});

it('changes a section’s text', async () => {
  const { expectServerPortfolio } = await renderPortfolio({ sections });

  await pressButtons('Options for Print', 'Edit title and text');
  await fillField('Text (optional)', 'One carved flower.');
  await pressButtons('Save');

  await expectServerPortfolio({ sections: [TAILORING, { description: 'One carved flower.' }] });
});

it('moves a section up', async () => {
  const { expectServerPortfolio } = await renderPortfolio({ sections });

  await pressButtons('Options for Print', 'Move up');

  await expectServerPortfolio({ sections: [PRINT, TAILORING] });
});

it('adds an item to the section whose picker was opened', async () => {
  const { project, expectServerPortfolio } = await renderPortfolio({ sections });

  await pressButtons('Pick work · Print');
  await userEvent.press(await screen.findByRole('checkbox', { name: /^Skirt/ }));

  await expectServerPortfolio({ itemSettings: [{ id: project.items[2].id, sectionId: 'print' }] });
});

it('reports a move into a section that another phone has deleted', async () => {
  const { api, project } = await renderPortfolio({ sections });
  await pressButtons('Dress', 'More options', 'Move to a section');
  updatePortfolio(api.database, project.ownerId, { sections: [TAILORING] });

  await pressButtons('Print', 'Back', /wasn’t saved/);

  expect(await screen.findByText('Move a piece to the section “Print”')).toBeOnTheScreen();
});

it('asks again before deleting a section whose text another phone has changed', async () => {
  const { api, project, expectServerPortfolio } = await renderPortfolio({ sections: [PRINT] });
  const savedSections = [{ ...PRINT, description: 'One carved flower.' }];
  await pressButtons('Options for Print', 'Delete section');
  await screen.findByText('Delete this section?');
  updatePortfolio(api.database, project.ownerId, { sections: savedSections });

  await pressButtons('Delete section');

  await screen.findByRole('heading', { name: 'This section changed, so it wasn’t deleted' });
  await expectServerPortfolio({ sections: savedSections });
});

describe('an item that was moved to a section', () => {
  let expectServerPortfolio;
  beforeEach(async () => {
    ({ expectServerPortfolio } = await renderPortfolio({ sections }));
    await pressButtons('Dress', 'More options', 'Move to a section', 'Print');
    await expectServerPortfolio({ itemSettings: [{ sectionId: 'print' }] });
  });

  it('stays in the portfolio when the section is deleted', async () => {
    await pressButtons('Back', 'Options for Print', 'Delete section');
    await screen.findByText('Delete this section?');
    await pressButtons('Delete section');

    await expectServerPortfolio({ sections: [TAILORING] });
    expect(await screen.findByRole('button', { name: 'Dress' })).toBeOnTheScreen();
  });

  it('returns to the section when its removal is undone', async () => {
    await pressButtons('More options', 'Remove from portfolio');
    await expectServerPortfolio({ itemSettings: [] });

    await pressButtons('Undo');

    await expectServerPortfolio({ itemSettings: [{ sectionId: 'print' }] });
  });
});
