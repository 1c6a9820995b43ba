import { screen } from '@testing-library/react-native';
import { setModuleCompletion } from '@/features/learning/queries/progress.mutations';
import { updateNote } from '@/queries/notes/notes.mutations';
import { createTestCourse, createTestEnrollment } from '@dev/testing/factories';
import { openStudentSession } from '@dev/testing/open-test-session';
import { renderComponent } from '@dev/testing/render-component';
import { pressButton } from '@dev/testing/user-actions';
import { SyncBanner } from './SyncBanner';

const COMPLETION = {
  moduleId: 'deleted',
  moduleTitle: 'Darts',
  completedAt: '2027-01-05T10:00:00Z',
};
const NOTE_EDIT = {
  id: 'deleted',
  materialTitle: 'Handbook',
  changes: { body: 'Pin first.' },
  expectedValues: {},
};

describe.each([
  ['Complete “Darts”', setModuleCompletion, COMPLETION],
  ['Edit a note on “Handbook”', updateNote, NOTE_EDIT],
])('%s, when that record has been deleted', (expectedTitle, definition, payload) => {
  beforeEach(async () => {
    const { api, session, student } = await openStudentSession();
    const course = createTestCourse(api, { title: 'Pattern Cutting' });
    createTestEnrollment(api, { student, course });
    await renderComponent(<SyncBanner hasRefreshError={false} onRetry={jest.fn()} />, session);
    await session.mutationQueue.enqueueMutation(definition, { ...payload, courseId: course.id });
    await pressButton(/1 change wasn’t saved/);
  });

  it('names the record and its course', async () => {
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(await screen.findByText('Pattern Cutting')).toBeOnTheScreen();
  });

  it('states the cause and has no Retry', () => {
    expect(screen.getByText(/^It has been deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
