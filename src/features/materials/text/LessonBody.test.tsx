import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/render-app';
import { renderMaterial } from '@dev/testing/render-material';
import { createSubmittingStudent } from '@dev/testing/submitting-student';
import { pressButton } from '@dev/testing/user-actions';

const PARAGRAPH = 'Hang the toile overnight.';
const LESSON = { type: 'text', body: `${PARAGRAPH}\n\n- [ ] Cut\n- [x] Pin` };

const findCheckbox = (name, checked) => screen.findByRole('checkbox', { name, checked });

async function chooseParagraphAction(name) {
  fireEvent(await screen.findByText(PARAGRAPH), 'longPress');
  await pressButton(name);
  await waitFor(() => expect(screen.queryByText('This paragraph')).toBeNull());
}

describe('a paragraph', () => {
  it('is highlighted after a long press', async () => {
    await renderMaterial(LESSON);

    await chooseParagraphAction('Highlight');

    expect(await screen.findByTestId('highlight')).toHaveTextContent(PARAGRAPH);
  });

  it('loses its highlight from the same menu', async () => {
    await renderMaterial(LESSON);
    await chooseParagraphAction('Highlight');

    await chooseParagraphAction('Remove highlight');

    await waitFor(() => expect(screen.queryByTestId('highlight')).toBeNull());
  });
});

describe('a checkbox', () => {
  it('stays checked after an offline restart', async () => {
    const { device, openMaterial, restartApp } = await renderMaterial(LESSON);
    device.setNetwork('offline');
    await userEvent.press(await findCheckbox('Cut', false));
    await findCheckbox('Cut', true);

    await restartApp();
    await openMaterial();

    expect(await findCheckbox('Cut', true)).toBeOnTheScreen();
  });

  it('is unchecked on the server by a press on its text', async () => {
    const { api } = await renderMaterial(LESSON);

    await userEvent.press(await screen.findByText('Pin'));

    await waitFor(() =>
      expect(api.database.checkboxStates.listRows()).toMatchObject([
        { itemKey: 'pin', isChecked: false },
      ]),
    );
  });

  it("is saved from a milestone's instructions", async () => {
    const { api, user, route } = createSubmittingStudent({ instructions: '- [ ] Photos' });
    await renderApp({ api, user, route });

    await userEvent.press(await findCheckbox('Photos', false));

    await waitFor(() =>
      expect(api.listRequests('PUT /milestones/{id}/checkbox-state')).toMatchObject([
        { body: { itemKey: 'photos', isChecked: true } },
      ]),
    );
  });
});
