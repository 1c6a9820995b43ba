import { fireEvent, screen } from '@testing-library/react-native';
import { getPhoneTimeZone } from '@/lib/time-zone';
import { renderCourseEditor } from '@dev/testing/render-course-editor';
import { fillField, pressButtons } from '@dev/testing/user-actions';

const UPDATE_ROUTE = 'PATCH /milestones/{id}';

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

/** The course starts on Monday 1 March 2027, and the milestone is due on Sunday 28 March. */
async function renderMilestoneEditor() {
  const app = await renderCourseEditor({ section: 'milestones' });
  await pressButtons(/First toile/);
  return app;
}

it('saves a picked date as its week and day', async () => {
  const { waitForRequest } = await renderMilestoneEditor();
  await pressButtons(/^Due date/);

  await pressControl('radio', 'Thursday 11 March 2027');
  await pressButtons('Save');

  expect(await waitForRequest(UPDATE_ROUTE)).toMatchObject({ dueWeek: 2, dueDay: 4 });
});

it('disables the days before the intake', async () => {
  await renderMilestoneEditor();

  await pressButtons(/^Due date/, 'Previous month');

  expect(screen.getByRole('radio', { name: 'Sunday 28 February 2027' })).toBeDisabled();
});

it('sends the time zone of the phone with a deadline', async () => {
  const { waitForRequest } = await renderMilestoneEditor();

  await pressControl('switch', 'Students hand in work');
  await fillField('Time (optional)', '5pm');
  await pressButtons('Save');

  expect(await waitForRequest(UPDATE_ROUTE)).toMatchObject({
    requiresSubmission: true,
    dueTime: '17:00',
    fallbackTimeZone: getPhoneTimeZone(),
  });
});

it('returns to an invalid time from another tab', async () => {
  await renderMilestoneEditor();
  await fillField('Time (optional)', '25:00');
  await pressControl('tab', 'Brief');

  await pressButtons('Save');

  expect(await screen.findByText('Enter a time such as 17:00.')).toBeOnTheScreen();
});

it('uploads an image of the instructions before it sends them', async () => {
  const { api, device, waitForRequest } = await renderMilestoneEditor();
  await pressControl('tab', 'Brief');
  device.pickers.selectFiles([{ name: 'toile.jpg' }]);
  await pressButtons(/^Insert/, 'Choose from gallery');
  await screen.findByDisplayValue(/!\[toile\]/);

  await pressButtons('Save');

  const { instructions } = await waitForRequest(UPDATE_ROUTE);
  expect(instructions).toContain(`![toile](/files/${api.database.files.listRows().at(-1).id})`);
});
