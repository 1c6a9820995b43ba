import { screen, waitFor } from '@testing-library/react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { useEditorForm } from '@/components/forms/use-editor-form';
import { Button } from '@/components/ui/Button';
import { openTestSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { fillField, pressButton } from '@dev/testing/user-actions';

let session, enqueueEdit;

beforeEach(async () => {
  session = await openTestSession();
  enqueueEdit = jest.fn().mockResolvedValue(true);
});

function TestForm({ title }) {
  const { form, submission } = useEditorForm({
    draftId: 'module',
    savedValues: { title, summary: 'Warp and weft' },
    parseValues: (values) => values,
    enqueueEdit: (edit) => enqueueEdit(edit),
    onSaved: () => undefined,
  });
  return (
    <>
      <FormTextField control={form.control} name="title" label="Title" />
      <Button label="Save" onPress={submission.run} />
    </>
  );
}

const renderForm = (title) => renderComponent(<TestForm title={title} />, session);

async function expectSavedEdit(title, expectedTitle) {
  await pressButton('Save');
  await waitFor(() =>
    expect(enqueueEdit).toHaveBeenLastCalledWith({
      changes: { title },
      expectedValues: { title: expectedTitle },
    }),
  );
}

it('stores only the changed fields and their base values', async () => {
  await renderForm('Grain');

  await fillField('Title', 'Bias');

  await waitFor(() =>
    expect(session.drafts.listRecords()).toEqual([
      { id: 'module', values: { title: 'Bias' }, baseValues: { title: 'Grain' }, fileKeys: [] },
    ]),
  );
});

it('expects the fresh value that an untouched field showed', async () => {
  await renderForm('Grain');
  await screen.rerenderAsync(<TestForm title="Selvedge" />);

  await fillField('Title', 'Bias');

  await expectSavedEdit('Bias', 'Selvedge');
});

it('does not expect a value that arrived after the field was changed', async () => {
  await renderForm('Grain');
  await fillField('Title', 'Bias');

  await screen.rerenderAsync(<TestForm title="Selvedge" />);

  await expectSavedEdit('Bias', 'Grain');
});

it('expects the user’s previous edit in their next one', async () => {
  await renderForm('Grain');
  await fillField('Title', 'Bias');
  await expectSavedEdit('Bias', 'Grain');

  await fillField('Title', 'True bias');

  await expectSavedEdit('True bias', 'Bias');
});

it.each([
  ['its stored base value', { title: 'Grain' }, 'Grain'],
  ['the saved value if release 1.1.0 stored it', undefined, 'Selvedge'],
])('bases a restored draft on %s', async (_description, baseValues, expectedTitle) => {
  await session.drafts.putRecord({ id: 'module', values: { title: 'Bias' }, baseValues });

  await renderForm('Selvedge');

  await expectSavedEdit('Bias', expectedTitle);
});

it('removes a draft whose values have been saved', async () => {
  await session.drafts.putRecord({ id: 'module', values: { title: 'Bias' } });

  await renderForm('Bias');

  await waitFor(() => expect(session.drafts.listRecords()).toEqual([]));
});
