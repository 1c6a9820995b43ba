import { expect, it } from 'vitest';
import { createRecords } from '../../test/openapi/records.ts';
import { startTestDeployment } from '../../test/support/test-deployment.ts';

const deployment = await startTestDeployment();
const instance = await deployment.startInstance();

async function createClients() {
  const { staff, student, ids } = await createRecords(deployment);
  return { staff: instance.createClient(staff), student: instance.createClient(student), ids };
}

it('changes no field when one of them conflicts', async () => {
  const { staff, ids } = await createClients();
  const path = `/courses/${ids.courses}`;
  await staff.patch(path).send({ title: 'Draping', seatLimit: 10 });

  const response = await staff
    .patch(path)
    .send({ title: 'Tailoring', seatLimit: 3, expectedValues: { title: 'Draping', seatLimit: 2 } });

  expect(response.status).toBe(409);
  expect((await staff.get(path)).body).toMatchObject({ title: 'Draping', seatLimit: 10 });
});

it('accepts an edit of the longest lesson together with its expected text', async () => {
  const { staff, ids } = await createClients();
  const path = `/materials/${ids.materials}`;
  const expectedValues = { body: '🧵'.repeat(100_000) };
  await staff.patch(path).send(expectedValues).expect(200);

  const response = await staff.patch(path).send({ body: '🪡'.repeat(100_000), expectedValues });

  expect(response.status).toBe(200);
});

it('keeps the seat when an application is withdrawn after its approval', async () => {
  const { student, ids } = await createClients();

  const { body } = await student
    .patch(`/enrollments/${ids.enrollments}`)
    .send({ action: 'withdraw', expectedValues: { status: 'applied' } });

  expect(body).toMatchObject({ code: 'edit_conflict', currentRecord: { status: 'active' } });
  expect(body.currentRecord).not.toHaveProperty('reapplicationId');
});

it('makes a portfolio private whatever the client expects', async () => {
  const { student } = await createClients();

  const { body } = await student
    .patch('/portfolio')
    .send({ visibility: 'private', expectedValues: { visibility: 'private', title: 'Outdated' } });

  expect(body.visibility).toBe('private');
});

it.each([
  ['staff', 'modules', ['materials']],
  ['student', 'projects', ['items', 'portfolioRecord']],
])('lets %s delete %s only with all their children expected', async (role, parentType, idKeys) => {
  const { ids, ...clients } = await createClients();
  const childIds = idKeys.map((key) => ids[key]);
  const sendDeletion = (expectedChildIds) =>
    clients[role].delete(`/${parentType}/${ids[parentType]}`).send({ expectedChildIds });

  const { body } = await sendDeletion([]);

  expect(body).toMatchObject({
    code: 'edit_conflict',
    currentRecord: { children: childIds.map((id) => ({ id })) },
  });
  expect((await sendDeletion([...childIds, ids.notes])).status).toBe(204);
});

it('keeps a course whose expected module has gained a material', async () => {
  const { staff, ids } = await createClients();
  const path = `/courses/${ids.emptyCourse}`;
  const { body: module } = await staff.post(`${path}/modules`).send({ title: 'Bias' });
  await staff
    .post(`/modules/${module.id}/materials`)
    .send({ type: 'text', title: 'Hems', body: 'Hang it.' });

  const { body } = await staff.delete(path).send({ expectedChildIds: [module.id] });

  expect(body.currentRecord.children.map(({ title }) => title).sort()).toEqual(['Bias', 'Hems']);
});

it('keeps a work item that was added to the portfolio', async () => {
  const { student, ids } = await createClients();
  await student.patch('/portfolio').send({ itemIds: [ids.items] });

  const { body } = await student.delete(`/items/${ids.items}`).send({ expectedChildIds: [] });

  expect(body.currentRecord.children).toMatchObject([{ type: 'portfolio' }]);
});

it.each([
  ['staff', 'grades', { label: 'Outdated' }],
  ['staff', 'materials', { body: 'Outdated' }],
  ['staff', 'milestones', { title: 'Outdated' }],
  ['student', 'notes', { body: 'Outdated' }],
])('refuses %s the deletion of changed %s', async (role, type, expectedValues) => {
  const { ids, ...clients } = await createClients();

  const { body } = await clients[role].delete(`/${type}/${ids[type]}`).send({ expectedValues });

  expect(body.code).toBe('edit_conflict');
});
