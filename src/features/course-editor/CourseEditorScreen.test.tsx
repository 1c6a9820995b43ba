import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestCourse, createTestStaff } from '@dev/testing/factories';
import { createTestApi } from '@dev/testing/fakes';
import { renderApp } from '@dev/testing/render-app';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { fillField, pressButton } from '@dev/testing/user-actions';

const PDF = { name: 'Bias_cutting.pdf', mime: 'application/pdf' };

const pressPublish = () => userEvent.press(screen.getByRole('switch', { name: 'Publish' }));

describe('course list', () => {
  it('filters by title, ignoring case and accents', async () => {
    const api = createTestApi();
    createTestCourse(api, { title: 'Stage Décor', published: false });
    createTestCourse(api, { title: 'Millinery' });
    await renderApp({ api, user: createTestStaff(api) });
    await pressButton('See all courses');
    await screen.findByText('Millinery');

    await fillField('Search courses', 'DECOR');

    expect(screen.getByText('Stage Décor')).toBeOnTheScreen();
    expect(screen.queryByText('Millinery')).toBeNull();
  });
});

describe('details', () => {
  it.each([' 24 ', '２４', '24\u200b'])('sends only seatLimit, typed as %j', async (text) => {
    const { waitForRequest } = await renderCourseEditor({ section: 'details' });

    await fillField('Seats', text);
    await pressButton('Save changes');

    expect(await waitForRequest('PATCH /courses/{id}')).toEqual({
      seatLimit: 24,
      expectedValues: { seatLimit: 16 },
    });
  });

  it.each([
    ['Seats', '1', '2 students already have a seat.'],
    ['Weeks', '3', '“First toile” is due in week 4. Move it first.'],
    ['Title', '👗a', 'Use at least 3 characters.'],
    ['Weeks', '157', 'Enter a whole number from 1 to 156.'],
  ])('refuses %s of %s', async (label, text, expectedMessage) => {
    await renderCourseEditor({ section: 'details', studentCount: 2 });

    await fillField(label, text);
    await pressButton('Save changes');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  describe('with a draft from before a restart', () => {
    beforeEach(async () => {
      const { course, openScreen, restartApp } = await renderCourseEditor({ section: 'details' });
      await fillField('Title', 'Couture Draping');
      await restartApp();
      await openScreen('CourseEditor', { courseId: course.id, section: 'details' });
    });

    it('restores the draft', async () => {
      expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Couture Draping');
    });

    it('resets to the saved values on Discard', async () => {
      await pressButton(/Discard/);

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Draping and Silhouette');
    });
  });

  it('deletes a course without enrollments', async () => {
    await renderCourseEditor({ section: 'details' });

    await pressButton('Delete course');
    await pressButton('Delete');

    expect(await screen.findByText('Start your catalogue')).toBeOnTheScreen();
  });

  it('explains why a course with students cannot be deleted', async () => {
    await renderCourseEditor({ section: 'details', studentCount: 1 });

    expect(screen.getByText(/so it can only be unpublished/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete course/ })).toBeNull();
  });
});

it('shows the milestones of a duplicate on their new dates', async () => {
  await renderCourseEditor({ section: 'details' });
  await pressButton('Duplicate for the next intake');

  await pressButton('Intake date: Choose a date');
  await userEvent.press((await screen.findAllByRole('radio', { name: /^Wednesday/ }))[0]);

  expect(await screen.findByText('Week 4 · Tuesday')).toBeOnTheScreen();
});

describe('a refused edit', () => {
  beforeEach(async () => {
    const { api, device } = await renderCourseEditor();
    api.failRequests('POST /files', { code: 'pdf_password_protected' });
    device.pickers.selectFiles([PDF]);
    await pressButton('Add PDF');
    await screen.findByText(/This PDF has a password/);
  });

  it('blocks publishing', async () => {
    await pressPublish();

    expect(await screen.findByText(/unsaved changes, then publish it/)).toBeOnTheScreen();
  });

  it('leaves no publishing error once it is discarded', async () => {
    await pressPublish();
    await screen.findByText(/then publish it/);

    await pressButton('Cancel upload of Bias_cutting.pdf');

    await screen.findByText('Draft · all changes saved');
    expect(screen.queryByText(/then publish it|This PDF has a password/)).toBeNull();
  });

  it('blocks the roster export', async () => {
    await userEvent.press(screen.getByRole('tab', { name: 'Students' }));

    await pressButton('Export as CSV');

    expect(await screen.findByText(/unsaved changes, then export it/)).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  it('requires a connection', async () => {
    const { device } = await renderCourseEditor();
    await act(async () => device.setNetwork('offline'));

    await pressPublish();

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('waits for the course’s queued edits', async () => {
    const { api, device } = await renderCourseEditor();
    const releaseUpload = api.delayResponses('POST /files');
    device.pickers.selectFiles([PDF]);
    await pressButton('Add PDF');
    await screen.findByText('Bias cutting');

    await pressPublish();
    await screen.findByText('Sending your changes first…');
    expect(api.listRequests('PATCH /courses/{id}')).toEqual([]);

    releaseUpload();
    expect(await screen.findByText(/^Published\. /)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Publish' })).toBeNull();
  });
});

describe('modules', () => {
  it('moves a module with the screen reader’s action', async () => {
    const { course, waitForRequest } = await renderCourseEditor();

    fireEvent(screen.getByLabelText('Reorder Grain'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(await waitForRequest('PUT /courses/{id}/modules/order')).toEqual({
      ids: [course.modules[1].id, course.modules[0].id],
    });
    expect(screen.getByText('1 · Bodice')).toBeOnTheScreen();
  });

  it('renames a module', async () => {
    const { waitForRequest } = await renderCourseEditor();

    await pressButton('Edit module');
    await fillField('Title', 'Grain and bias ');
    await pressButton('Save');

    expect(await waitForRequest('PATCH /modules/{id}')).toEqual({
      title: 'Grain and bias',
      expectedValues: { title: 'Grain' },
    });
  });

  it('shows the affected student count before a deletion', async () => {
    await renderCourseEditor({ studentCount: 2 });

    await pressButton('Edit module');
    await pressButton('Delete module');

    expect(screen.getByText('Progress is recalculated for 2 enrolled students.')).toBeOnTheScreen();
  });

  it('deletes a module after confirmation', async () => {
    await renderCourseEditor();
    await pressButton('Edit module');
    await pressButton('Delete module');

    await pressButton('Delete');

    expect(await screen.findByText('1 · Bodice')).toBeOnTheScreen();
  });
});

describe('milestones', () => {
  it('shows the due date of a typed week', async () => {
    await renderCourseEditor({ section: 'milestones' });
    await pressButton(/First toile/);

    await fillField('Due in week', '2');

    expect(await screen.findByLabelText('Due date: Sun 14 March 2027')).toBeOnTheScreen();
  });

  it('saves a changed week', async () => {
    const { waitForRequest } = await renderCourseEditor({ section: 'milestones' });
    await pressButton(/First toile/);
    await fillField('Due in week', '2');

    await pressButton('Save');

    expect(await waitForRequest('PATCH /milestones/{id}')).toEqual({
      dueWeek: 2,
      expectedValues: { dueWeek: 4 },
    });
  });

  it('steps to the next week', async () => {
    await renderCourseEditor({ section: 'milestones' });
    await pressButton(/First toile/);

    await pressButton('One week later');

    expect(screen.getByLabelText('Due in week')).toHaveDisplayValue('5');
  });

  it('sends the correction of a new milestone that was refused', async () => {
    const { api } = await renderCourseEditor({ section: 'milestones' });
    await pressButton('Add milestone');
    await fillField('Title', 'Final garment');
    await fillField('Due in week', '10');
    api.failRequests('POST /courses/{id}/milestones', { code: 'due_week_out_of_range', count: 1 });
    await pressButton('Save');
    await screen.findByText('Not saved');

    await pressButton(/Final garment/);
    await fillField('Due in week', '6');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.database.milestones.listRows()).toMatchObject([{ dueWeek: 4 }, { dueWeek: 6 }]),
    );
    await waitFor(() => expect(screen.queryByText('Not saved')).not.toBeOnTheScreen());
  });

  it('sends a milestone update while a refused course update is queued', async () => {
    const { api, waitForRequest } = await renderCourseEditor({ section: 'details' });
    api.failRequests('PATCH /courses/{id}', { code: 'duration_too_short' });
    await fillField('Weeks', '6');
    await pressButton('Save changes');
    await screen.findByText('1 change wasn’t saved.');

    await userEvent.press(screen.getByRole('tab', { name: 'Milestones' }));
    await pressButton(/First toile/);
    await fillField('Due in week', '2');
    await pressButton('Save');

    expect(await waitForRequest('PATCH /milestones/{id}')).toEqual({
      dueWeek: 2,
      expectedValues: { dueWeek: 4 },
    });
  });

  it('deletes a milestone', async () => {
    await renderCourseEditor({ section: 'milestones' });

    await pressButton(/First toile/);
    await pressButton('Delete milestone');
    await pressButton('Delete');

    expect(await screen.findByText('No milestones yet')).toBeOnTheScreen();
  });
});
