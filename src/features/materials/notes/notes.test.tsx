import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { renderMaterial } from '@dev/testing/render-material';
import { fillField, pressButton } from '@dev/testing/user-actions';

const VIDEO = { type: 'video', title: 'Draping a cowl neck' };

const getVideoHost = () => screen.getByTestId('video-host');
const typeNote = (text) => fillField('Your note', text);

async function saveNote(text) {
  await typeNote(text);
  await pressButton('Save note');
  await waitFor(() => expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen());
}

async function renderVideoAt(seconds) {
  const app = await renderMaterial(VIDEO);
  fireEvent(await screen.findByTestId('video-host'), 'load', 300);
  fireEvent(getVideoHost(), 'timeUpdate', seconds);
  return app;
}

async function renderVideoWithNote({ network = 'wifi' } = {}) {
  const app = await renderVideoAt(258.7);
  app.device.setNetwork(network);
  await pressButton('Note at 4:18');
  await saveNote('Pin both shoulders.');
  const openCourseNotes = () =>
    app.openScreen('CourseOutline', { courseId: app.module.courseId, section: 'notes' });
  return { ...app, openCourseNotes, listServerNotes: () => app.api.database.notes.listRows() };
}

describe('a note on a video', () => {
  it('is saved at the current second', async () => {
    const { listServerNotes } = await renderVideoWithNote();

    expect(listServerNotes()).toMatchObject([{ timeSeconds: 258, body: 'Pin both shoulders.' }]);
  });

  it('pauses the video while it is written', async () => {
    await renderVideoAt(62);

    await pressButton('Note at 1:02');

    expect(screen.getByTestId('video-host', { includeHiddenElements: true })).toHaveProp(
      'isPlaying',
      false,
    );
  });

  it('pauses the video while it is edited', async () => {
    await renderVideoWithNote();

    await pressButton('Note options');
    await pressButton('Edit note');

    expect(screen.getByTestId('video-host', { includeHiddenElements: true })).toHaveProp(
      'isPlaying',
      false,
    );
  });

  it('seeks to its second', async () => {
    await renderVideoWithNote();

    await pressButton(/Pin both shoulders/);

    expect(getVideoHost()).toHaveTextContent('seekTo 258');
  });

  it.each([
    ['Write something first.', ' \n'],
    ['A note holds up to 5,000 characters. Split this one in two.', 'a'.repeat(5001)],
  ])('is refused with "%s"', async (expectedText, text) => {
    await renderVideoAt(62);
    await pressButton('Note at 1:02');

    await typeNote(text);
    await pressButton('Save note');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the text and the second of its draft across a restart', async () => {
    const { api, restartApp, openMaterial } = await renderVideoAt(62);
    await pressButton('Note at 1:02');
    await typeNote('Weight the facing');

    await restartApp();
    await openMaterial({ position: 200 });
    await pressButton('Note at 3:20');
    await pressButton('Save note');

    await waitFor(() =>
      expect(api.database.notes.listRows()).toMatchObject([
        { timeSeconds: 62, body: 'Weight the facing' },
      ]),
    );
  });

  it('is saved at the current second after its sheet was dismissed at another', async () => {
    const { api } = await renderVideoAt(62);
    await pressButton('Note at 1:02');
    await typeNote('Weight the facing');
    fireEvent(screen.getByLabelText('New note'), 'accessibilityEscape');

    fireEvent(await screen.findByTestId('video-host'), 'timeUpdate', 200);
    await pressButton('Note at 3:20');
    await pressButton('Save note');

    await waitFor(() =>
      expect(api.database.notes.listRows()).toMatchObject([
        { timeSeconds: 200, body: 'Weight the facing' },
      ]),
    );
  });

  it('shows another phone’s text in its untouched form', async () => {
    const { api, listServerNotes } = await renderVideoWithNote();
    await pressButton('Note options');
    await pressButton('Edit note');

    api.database.notes.updateRow(listServerNotes()[0].id, { body: 'Pin one shoulder.' });
    await refreshQueries();

    expect(await screen.findByDisplayValue('Pin one shoulder.')).toBeOnTheScreen();
  });

  it('is marked while it waits for a connection', async () => {
    await renderVideoWithNote({ network: 'offline' });

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  it('can be edited before it has synced', async () => {
    const { device, listServerNotes } = await renderVideoWithNote({ network: 'offline' });

    await pressButton('Note options');
    await pressButton('Edit note');
    await saveNote('Pin one shoulder.');
    device.setNetwork('wifi');

    await waitFor(() => expect(listServerNotes()).toMatchObject([{ body: 'Pin one shoulder.' }]));
  });

  it('is deleted after a confirmation', async () => {
    const { listServerNotes } = await renderVideoWithNote();

    await pressButton('Note options');
    await pressButton('Delete note');
    await pressButton('Delete');

    await waitFor(() => expect(listServerNotes()).toEqual([]));
  });
});

it('opens the page of a note in a PDF', async () => {
  await renderMaterial({ type: 'pdf' });
  await screen.findByText('Text of page 1');
  fireEvent(screen.getByTestId('pdf-host'), 'event', { type: 'pageChanged', pageNumber: 7 });
  await pressButton('My notes');
  await pressButton('Note on page 7');
  await saveNote('Chalk the bias line.');

  await pressButton(/Chalk the bias line/);

  expect(await screen.findByText('Text of page 7')).toBeOnTheScreen();
});

describe('the notes of a course', () => {
  it('open a note’s material at its position', async () => {
    const { openCourseNotes, getCurrentRoute } = await renderVideoWithNote();
    await openCourseNotes();

    await pressButton(/Pin both shoulders/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Material', params: { position: 258 } });
  });

  it('are shared as text', async () => {
    const { device, openCourseNotes } = await renderVideoWithNote();
    await openCourseNotes();

    await pressButton('Share as text');

    expect(device.sharing.sharedTexts).toEqual([
      'Draping and Silhouette: my notes\n\nMODULE 1 · WORKING ON THE BIAS\n\n' +
        'Draping a cowl neck · 4:18\nPin both shoulders.',
    ]);
  });

  it('keep a note that was queued while staff deleted its material', async () => {
    const { api, device, openCourseNotes } = await renderVideoWithNote({ network: 'offline' });
    api.database.materials.deleteRows();
    await openCourseNotes();

    device.setNetwork('wifi');

    expect(await screen.findByText('No longer in the course')).toBeOnTheScreen();
    expect(screen.getByText('Pin both shoulders.')).toBeOnTheScreen();
  });
});

it('saves a note whose material staff deleted while it was written', async () => {
  const { api, device } = await renderVideoAt(258.7);
  device.setNetwork('offline');
  await pressButton('Note at 4:18');
  await typeNote('Pin both shoulders.');
  api.database.materials.deleteRows();
  device.setNetwork('wifi');

  await pressButton(/isn’t saved yet/);
  await pressButton('Save note');

  await waitFor(() =>
    expect(api.database.notes.listRows()).toMatchObject([
      { materialTitle: 'Draping a cowl neck', timeSeconds: 258, body: 'Pin both shoulders.' },
    ]),
  );
});

describe('a closed draft whose material staff deleted', () => {
  let api;
  beforeEach(async () => {
    const app = await renderVideoAt(62);
    api = app.api;
    await pressButton('Note at 1:02');
    await typeNote('Weight the facing');
    api.database.materials.deleteRows();
    await app.restartApp();
    await app.openScreen('CourseOutline', { courseId: app.module.courseId, section: 'notes' });
    await pressButton(/^Your note on “Draping a cowl neck” isn’t saved yet/);
  });

  it('is saved from the notes of the course', async () => {
    await pressButton('Save note');

    await waitFor(() =>
      expect(api.database.notes.listRows()).toMatchObject([
        { materialTitle: 'Draping a cowl neck', timeSeconds: 62, body: 'Weight the facing' },
      ]),
    );
  });

  it('is removed by Discard', async () => {
    await pressButton('Discard');
    await screen.findByText('No notes yet');

    expect(screen.queryByText(/isn’t saved yet/)).toBeNull();
  });
});
