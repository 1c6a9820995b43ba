import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestClass, createTestQuestion } from '@dev/testing/message-factories';
import { renderApp } from '@dev/testing/render-app';
import { renderMaterial } from '@dev/testing/render-material';
import { fillField, pressButton, pressButtons } from '@dev/testing/user-actions';

async function renderQuestion(role, values) {
  const fixture = createTestClass();
  const { id } = createTestQuestion(fixture, values);
  const route = { name: 'Question', params: { questionId: id } };
  const app = await renderApp({ api: fixture.api, user: fixture[role], route });
  await screen.findByText('Is one night enough?');
  return { ...app, getServerQuestion: () => app.api.database.questions.findRow({ id }) };
}

describe('a student', () => {
  it('asks offline, and the question is sent on reconnection', async () => {
    const { api, device } = await renderMaterial({
      type: 'link',
      title: 'Museum',
      url: 'https://example.com',
    });
    await pressButtons('Questions', 'Ask a question');
    await act(async () => device.setNetwork('offline'));

    await fillField('Your question', 'Which room?');
    await pressButton('Send question');
    await screen.findByText('Your question will be sent when you’re back online.');
    await act(async () => device.setNetwork('wifi'));

    await waitFor(() =>
      expect(api.database.questions.listRows()).toMatchObject([{ body: 'Which room?' }]),
    );
  });

  it("cannot reply to a classmate's shared question", async () => {
    await renderQuestion('student', { studentId: null, studentName: null, isShared: true });

    expect(screen.getByText('A classmate')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Write a reply')).not.toBeOnTheScreen();
  });

  it('finds an answer by search after an offline restart', async () => {
    const app = await renderQuestion('student', { reply: 'Clip pegs to the hem.' });
    await act(async () => app.device.setNetwork('offline'));
    await app.restartApp();
    await app.openScreen('Search');

    await fillField('Search your courses', 'pegs');
    await pressButton(/My question/);

    expect(await screen.findByText('Clip pegs to the hem.')).toBeOnTheScreen();
  });

  it('sees their question on its PDF', async () => {
    await renderQuestion('student');

    await pressButtons(/Bias handbook/, 'More options', 'Questions');

    expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ask a question' })).toBeOnTheScreen();
  });

  it('deletes their question', async () => {
    const { getServerQuestion } = await renderQuestion('student');

    await pressButtons('Delete question', 'Delete');

    await waitFor(() => expect(getServerQuestion()).toBeUndefined());
  });

  it('is told that a question is gone', async () => {
    const { api, student, course } = createTestClass();

    await renderApp({
      api,
      user: student,
      route: { name: 'Question', params: { questionId: course.id } },
    });

    expect(await screen.findByText('This question is gone')).toBeOnTheScreen();
  });
});

describe('a tutor', () => {
  it("opens the material at the question's page", async () => {
    const { getCurrentRoute } = await renderQuestion('staff');

    await pressButton(/Bias handbook/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Material', params: { position: 12 } });
  });

  it('replies and shares that reply offline', async () => {
    const { api, device, getServerQuestion } = await renderQuestion('staff');
    await act(async () => device.setNetwork('offline'));

    await fillField('Write a reply', 'Give it two.');
    await pressButton('Send');
    await screen.findByText('On page 12, with no name');
    fireEvent.press(screen.getByRole('switch', { name: 'Show to the class' }));
    await screen.findByRole('switch', { checked: true });
    await act(async () => device.setNetwork('wifi'));

    await waitFor(() => expect(getServerQuestion().isShared).toBe(true));
    expect(getServerQuestion().sharedCommentIds).toEqual([
      api.database.comments.findRow({ body: 'Give it two.' }).id,
    ]);
  });

  it('removes a question that needs no reply from the open list', async () => {
    const { openScreen } = await renderQuestion('staff');

    await pressButton('No reply needed');
    await openScreen('Questions');

    expect(await screen.findByText('No open questions')).toBeOnTheScreen();
  });
});
