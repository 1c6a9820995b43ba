import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { refreshQueries } from '@dev/testing/refresh-queries';
import { fillField, pressButton, pressLastButton } from '@dev/testing/user-actions';

const pressPublish = () => userEvent.press(screen.getByRole('switch', { name: 'Publish' }));

describe('a lesson that another tutor changes while it is open', () => {
  let app;
  beforeEach(async () => {
    app = await renderCourseEditor();
    await pressButton(/^Woven cloth/);
  });

  function changeLesson(changes) {
    app.api.database.materials.updateRow(app.course.modules[0].materials[1].id, changes);
    return refreshQueries();
  }

  it('shows their text in an untouched field', async () => {
    await changeLesson({ body: 'Weft runs across.' });

    expect(await screen.findByDisplayValue('Weft runs across.')).toBeOnTheScreen();
  });

  it('keeps the text of a changed field', async () => {
    await fillField('Title', 'Wovens');

    await changeLesson({ title: 'Cloth', body: 'Weft runs across.' });

    await screen.findByDisplayValue('Weft runs across.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wovens');
  });
});

describe('an unsaved title in Details', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderCourseEditor({ section: 'details' }));
    await fillField('Title', 'Couture Draping');
  });

  it('shows in the header', async () => {
    expect(await screen.findByText('Draft · unsaved changes')).toBeOnTheScreen();
  });

  it('blocks publishing', async () => {
    await pressPublish();

    expect(await screen.findByText(/^Your changes to “Details” aren’t saved/)).toBeOnTheScreen();
    expect(api.listRequests('PATCH /courses/{id}')).toEqual([]);
  });

  it('is published once it is saved', async () => {
    await pressButton('Save changes');
    await screen.findByText('Changes saved');

    await pressPublish();

    await waitFor(() =>
      expect(api.database.courses.listRows()).toMatchObject([
        { title: 'Couture Draping', published: true },
      ]),
    );
  });
});

it('names an unsaved lesson that blocks publishing', async () => {
  await renderCourseEditor();
  await pressButton(/^Woven cloth/);
  await fillField('Lesson', 'Warp runs along the selvedge.');
  await pressLastButton('Back');

  await pressPublish();

  expect(await screen.findByText(/^Your changes to “Woven cloth” aren’t saved/)).toBeOnTheScreen();
});
