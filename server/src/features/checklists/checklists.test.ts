import { beforeEach, expect, it } from 'vitest';
import {
  createEnrolledCourse,
  createTestEnrollment,
  createTestMaterial,
  createTestMilestone,
} from '../../../test/support/course-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff, createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer();

let course, documents, student;

beforeEach(async () => {
  const enrolled = await createEnrolledCourse(server);
  ({ course, student } = enrolled);
  documents = {
    materials: await createTestMaterial(server, { module: enrolled.modules[0] }),
    milestones: await createTestMilestone(server, { course }),
  };
});

function saveState(values, { resource = 'materials', user = student } = {}) {
  return user.client
    .put(`/${resource}/${documents[resource].id}/checkbox-state`)
    .send({ itemKey: 'Press the seams', isChecked: true, ...values });
}

async function listStates(user = student) {
  return (await user.client.get('/checkbox-states')).body.items;
}

it.each(['materials', 'milestones'])('saves a state for one of the %s', async (resource) => {
  await saveState({ updatedAt: '2020-03-01T09:00:00Z' }, { resource });

  expect(await listStates()).toEqual([
    {
      documentId: documents[resource].id,
      itemKey: 'Press the seams',
      isChecked: true,
      updatedAt: '2020-03-01T09:00:00.000Z',
    },
  ]);
});

it.each(['materials', 'milestones'])('replaces a state in one of the %s', async (resource) => {
  await saveState({}, { resource });

  await saveState({ isChecked: false }, { resource });

  expect(await listStates()).toMatchObject([{ isChecked: false }]);
});

it('ignores a change that is older than the saved one', async () => {
  await saveState({ updatedAt: '2020-03-02T09:00:00Z' });

  await saveState({ isChecked: false, updatedAt: '2020-03-01T09:00:00Z' });

  expect(await listStates()).toMatchObject([{ isChecked: true }]);
});

it('continues the list from a cursor', async () => {
  await Promise.all(['Cut', 'Pin', 'Sew'].map((itemKey) => saveState({ itemKey })));
  const { nextCursor: cursor } = (await student.client.get('/checkbox-states?limit=2')).body;

  const response = await student.client.get('/checkbox-states').query({ cursor });

  expect(response.body).toEqual({ items: (await listStates()).slice(2), nextCursor: null });
});

it('deletes the states with their material', async () => {
  const staff = await createTestStaff(server);
  await saveState();

  await staff.client.delete(`/materials/${documents.materials.id}`);

  expect(await listStates()).toEqual([]);
});

it("does not list a classmate's states", async () => {
  const classmate = await createTestStudent(server);
  await createTestEnrollment(server, { course, student: classmate });
  await saveState();

  expect(await listStates(classmate)).toEqual([]);
});

it.each(['materials', 'milestones'])('requires an enrollment for %s', async (resource) => {
  const response = await saveState({}, { resource, user: await createTestStudent(server) });

  expect(response.body.code).toBe('not_enrolled');
});
