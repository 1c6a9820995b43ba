import { randomUUID } from 'node:crypto';
import { createProject, fetchLatestProject } from '../../../e2e/support/project-factories';

const ITEMS = [
  { artwork: 'linen-suit', caption: 'Suit' },
  { artwork: 'wrap-dress', caption: 'Dress' },
];

export function defineProjectTests(context) {
  let student, project, suit, dress;

  const sendAsStudent = (route, body) => context.sendRequest(student, route, { body });
  const postItem = (values) =>
    sendAsStudent(`POST /projects/${project.id}/items`, { fileKey: suit.fileKey, ...values });
  const listCaptions = async () =>
    (await fetchLatestProject(student)).items.map(({ caption }) => caption);

  beforeEach(async () => {
    student = await context.registerStudent();
    project = await createProject(student, { items: ITEMS });
    [suit, dress] = project.items;
  });

  it('creates a project with default values', async () => {
    const values = { id: randomUUID(), title: 'Reading corner', discipline: 'interior' };

    const { status, body } = await sendAsStudent('POST /projects', values);

    expect(status).toBe(201);
    expect(body).toEqual({
      ...values,
      ownerId: student.user.id,
      description: null,
      courseId: null,
      status: 'idea',
      updatedAt: expect.any(String),
      items: [],
    });
  });

  it('responds to a repeated project create with the stored project', async () => {
    const values = { id: project.id, title: 'Silk', discipline: 'fashion' };

    expect(await sendAsStudent('POST /projects', values)).toMatchObject({
      status: 200,
      body: project,
    });
  });

  it('changes only the fields that are sent', async () => {
    const { body } = await sendAsStudent(`PATCH /projects/${project.id}`, { status: 'review' });

    expect(body).toEqual({ ...project, status: 'review', updatedAt: expect.any(String) });
  });

  it('accepts a title of 80 emoji', async () => {
    const title = '🧵'.repeat(80);

    const { body } = await sendAsStudent(`PATCH /projects/${project.id}`, { title });

    expect(body.title).toBe(title);
  });

  it('refuses a title of 81 characters', async () => {
    const { body } = await sendAsStudent(`PATCH /projects/${project.id}`, {
      title: 'a'.repeat(81),
    });

    expect(body.fieldErrors).toEqual({ title: 'too_big' });
  });

  it('responds to a repeated item create with the stored item', async () => {
    expect(await postItem({ id: suit.id })).toMatchObject({ status: 200, body: suit });
  });

  it('sorts new items by their order', async () => {
    await postItem({ caption: 'Skirt', order: 3 });
    await postItem({ caption: 'Shirt', order: 2 });

    expect(await listCaptions()).toEqual(['Suit', 'Dress', 'Shirt', 'Skirt']);
  });

  it('refuses the 61st item', async () => {
    await Promise.all(Array.from({ length: 58 }, () => postItem()));

    expect(await postItem()).toMatchObject({ status: 409, body: { code: 'project_full' } });
    expect(await listCaptions()).toHaveLength(60);
  });

  it('moves a listed item before the others', async () => {
    await sendAsStudent(`PUT /projects/${project.id}/items/order`, { ids: [dress.id] });

    expect(await listCaptions()).toEqual(['Dress', 'Suit']);
  });

  it('ignores an unknown id in a reorder', async () => {
    const ids = [randomUUID(), dress.id, suit.id];

    await sendAsStudent(`PUT /projects/${project.id}/items/order`, { ids });

    expect(await listCaptions()).toEqual(['Dress', 'Suit']);
  });

  it('removes a caption', async () => {
    const { body } = await sendAsStudent(`PATCH /items/${suit.id}`, { caption: null });

    expect(body).toEqual({ ...suit, caption: null });
  });

  it('deletes an item with its file', async () => {
    await sendAsStudent(`DELETE /items/${suit.id}`);

    expect(await listCaptions()).toEqual(['Dress']);
    expect((await sendAsStudent(`GET /files/${suit.fileKey}`)).status).toBe(404);
  });

  it('deletes a project with its files', async () => {
    await sendAsStudent(`DELETE /projects/${project.id}`);

    expect(await fetchLatestProject(student)).toBeUndefined();
    expect((await sendAsStudent(`GET /files/${dress.fileKey}`)).status).toBe(404);
  });

  it('hides a project, its items and their files from another student', async () => {
    const otherStudent = await context.registerStudent();
    const routes = [
      `DELETE /projects/${project.id}`,
      `DELETE /items/${suit.id}`,
      `GET /files/${suit.fileKey}?variant=thumbnail`,
    ];

    const responses = await Promise.all(
      routes.map((route) => context.sendRequest(otherStudent, route)),
    );

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  it('refuses the list to staff', async () => {
    expect((await context.sendRequest(context.staff, 'GET /projects')).status).toBe(403);
  });
}
