import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestMaterial } from '@dev/testing/factories';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { fillField, pressButton, pressButtons } from '@dev/testing/user-actions';

const FIRST_LINE = 'Pin the calico along the centre front.';
const LESSON_HEADING = { name: 'This lesson changed while you edited it' };

/** Saves `ownBody` in a lesson whose text another tutor has replaced with `savedBody`. */
async function editStaleLesson({
  savedBody = 'Hang it for two nights.',
  ownBody = 'Hang it overnight.',
} = {}) {
  const app = await renderCourseEditor();
  const { materials } = app.api.database;
  const { id } = materials.findRow({ title: 'Woven cloth' });
  await act(async () => app.device.setNetwork('offline'));
  materials.updateRow(id, { body: savedBody });
  await pressButton(/^Woven cloth/);
  await fillField('Lesson', ownBody);
  await pressButton('Save');
  await act(async () => app.device.setNetwork('wifi'));
  return { ...app, getSavedBody: () => materials.getRow(id).body };
}

describe('a lesson that two tutors edit', () => {
  it('keeps changes to different paragraphs without asking', async () => {
    const { getSavedBody } = await editStaleLesson({
      savedBody: `${FIRST_LINE}\n\nLevel the hem.`,
      ownBody: 'Pin the toile.',
    });

    await waitFor(() => expect(getSavedBody()).toBe('Pin the toile.\n\nLevel the hem.'));
  });

  it('shows both versions of one line, also on another screen after a restart', async () => {
    const { restartApp } = await editStaleLesson();
    await screen.findByRole('heading', LESSON_HEADING);

    await restartApp();

    expect(await screen.findByText('Hang it for two nights.')).toBeOnTheScreen();
    expect(screen.getByText('Hang it overnight.')).toBeOnTheScreen();
  });

  it('saves the own version with Use mine', async () => {
    const { getSavedBody } = await editStaleLesson();

    await pressButton('Use mine');

    await waitFor(() => expect(getSavedBody()).toBe('Hang it overnight.'));
  });

  it('shows the other version after Keep saved', async () => {
    await editStaleLesson();

    await pressButtons('Keep saved', /^Woven cloth/);

    expect(await screen.findByDisplayValue('Hang it for two nights.')).toBeOnTheScreen();
  });

  it('saves a combination with Edit both', async () => {
    const { getSavedBody } = await editStaleLesson();
    await pressButton('Edit both');
    await screen.findByDisplayValue('Hang it for two nights.\nHang it overnight.');

    await fillField('Both versions', 'Hang it for one or two nights.');
    await pressButton('Save this version');

    await waitFor(() => expect(getSavedBody()).toBe('Hang it for one or two nights.'));
  });
});

describe('the deletion of a module that has gained a lesson', () => {
  async function deleteStaleModule() {
    const { api } = await renderCourseEditor();
    await pressButtons('Edit module', 'Delete module');
    const module = api.database.modules.findRow({ title: 'Grain' });
    api.interceptRequests(
      'DELETE /modules/{id}',
      (_request, runRoute) => {
        createTestMaterial(api, { module, title: 'Cutting on the bias' });
        return runRoute();
      },
      { count: 1 },
    );
    await pressButton('Delete');
    await screen.findByRole('heading', { name: 'This module changed, so it wasn’t deleted' });
    return api;
  }

  it('names the lesson and deletes nothing', async () => {
    const api = await deleteStaleModule();

    expect(screen.getByText('Cutting on the bias')).toBeOnTheScreen();
    expect(api.database.modules.listRows()).toHaveLength(2);
  });

  it('restores the module with Keep it', async () => {
    await deleteStaleModule();

    await pressButton('Keep it');

    expect(await screen.findByText('1 · Grain')).toBeOnTheScreen();
  });

  it('deletes the module with Delete anyway', async () => {
    const api = await deleteStaleModule();

    await pressButton('Delete anyway');

    await waitFor(() => expect(api.database.modules.listRows()).toHaveLength(1));
  });
});
