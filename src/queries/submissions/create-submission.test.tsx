import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildSubmission } from '@/features/submissions/form/build-submission';
import { openTestSession } from '@dev/testing/open-test-session';
import {
  enqueuePhoto,
  installQueueTimers,
  recordRequestSeconds,
  runQueues,
  UPLOAD_ROUTE,
} from '@dev/testing/queue-fixtures';
import { renderComponent } from '@dev/testing/render-component';
import { createSubmittingStudent } from '@dev/testing/submitting-student';
import { useDashboard } from '../dashboard/dashboard';
import { updateProject } from '../projects/projects.mutations';
import { createWorkItem } from '../projects/work-items.mutations';
import { createSubmission } from './create-submission.mutations';

let api, user, milestone, project, session;

beforeEach(async () => {
  ({ api, user, milestone, project } = createSubmittingStudent());
  session = await openTestSession({ api, user });
});

async function enqueueNewItem() {
  const fileKey = await enqueuePhoto(session);
  const item = { id: randomUUID(), projectId: project.id, fileKey, caption: null, order: 3 };
  await session.mutationQueue.enqueueMutation(createWorkItem, { item });
  return item;
}

function enqueueSubmission(items) {
  const submission = buildSubmission({ milestone, studentId: user.id, items, note: '' });
  return session.mutationQueue.enqueueMutation(createSubmission, submission);
}

const listSubmittedKeys = () =>
  api.database.submissions.listRows().flatMap(({ items }) => items.map(({ fileKey }) => fileKey));

it('sends a submission while an edit of its project has a conflict', async () => {
  const [item] = project.items;
  await session.mutationQueue.enqueueMutation(updateProject, {
    id: project.id,
    changes: { title: 'Bias dress' },
    expectedValues: { title: 'Outdated title' },
  });

  await enqueueSubmission([item]);

  await waitFor(() => expect(listSubmittedKeys()).toEqual([item.fileKey]));
  expect(session.mutationQueue.listMutations()[0].errorCode).toBe('edit_conflict');
});

it('submits a new photo whose project another phone has deleted', async () => {
  api.failRequests('POST /projects/{id}/items', { code: 'not_found' });
  const item = await enqueueNewItem();

  await enqueueSubmission([item]);

  await waitFor(() => expect(listSubmittedKeys()).toEqual([item.fileKey]));
});

it('does not wait for the upload of a photo that is not submitted', async () => {
  api.delayResponses(UPLOAD_ROUTE, { count: 1 });
  await enqueueNewItem();
  await waitFor(() => expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(1));
  const item = await enqueueNewItem();

  await enqueueSubmission([item]);

  await waitFor(() => expect(listSubmittedKeys()).toEqual([item.fileKey]));
});

describe('with two queued versions', () => {
  /** Returns the file key of each version, after the first one's upload has failed with `code`. */
  async function failFirstUpload(code) {
    installQueueTimers();
    api.failRequests(UPLOAD_ROUTE, { code, count: 4 });
    session.device.setNetwork('offline');
    const items = [await enqueueNewItem(), project.items[0]];
    for (const item of items) await enqueueSubmission([item]);
    session.device.setNetwork('wifi');
    await recordRequestSeconds(api, UPLOAD_ROUTE, 15);
    return items.map(({ fileKey }) => fileKey);
  }

  it('keeps their order when the first is interrupted', async () => {
    const fileKeys = await failFirstUpload('service_unavailable');

    session.device.setNetwork('cellular');
    await runQueues();

    expect(listSubmittedKeys()).toEqual(fileKeys);
  });

  it('sends the second when the first is refused', async () => {
    const [, secondKey] = await failFirstUpload('file_corrupt');

    expect(listSubmittedKeys()).toEqual([secondKey]);
  });
});

it('shows the milestone as incomplete once the server refuses a submitted file', async () => {
  function MilestoneStatus() {
    const [saved] = useDashboard().data?.milestones ?? [];
    return saved && <Text>{saved.completedAt ? 'complete' : 'incomplete'}</Text>;
  }
  await renderComponent(<MilestoneStatus />, session);
  await screen.findByText('incomplete');
  api.failRequests(UPLOAD_ROUTE, { code: 'storage_limit_reached' });
  await act(async () => {
    session.device.setNetwork('offline');
    await enqueueSubmission([await enqueueNewItem()]);
  });
  await screen.findByText('complete');

  await act(async () => session.device.setNetwork('wifi'));

  expect(await screen.findByText('incomplete')).toBeOnTheScreen();
});
