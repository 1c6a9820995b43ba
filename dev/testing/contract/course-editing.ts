import { createCourse } from '../../../e2e/support/course-factories';

const MATERIALS = [
  { type: 'text', title: 'Grain', body: 'Find the selvedge.' },
  { type: 'link', title: 'Archive', url: 'https://example.com/' },
];

export function defineCourseEditingTests(context) {
  const sendRequest = (route, body = undefined) =>
    context.sendRequest(context.staff, route, { body });
  const getContent = async () => (await sendRequest(`GET /courses/${course.id}/content`)).body;
  let course;

  beforeEach(async () => {
    const modules = [{ title: 'Bodice', materials: MATERIALS }, { title: 'Sleeve' }];
    course = await createCourse(context.staff, { modules, published: false });
  });

  it('changes only the given fields of a course', async () => {
    const { body } = await sendRequest(`PATCH /courses/${course.id}`, { seatLimit: 3 });

    expect(body).toMatchObject({ title: 'Draping and Silhouette', seatsLeft: 3 });
  });

  it('puts unlisted modules after the reordered ones', async () => {
    await sendRequest(`PUT /courses/${course.id}/modules/order`, { ids: [course.modules[1].id] });

    expect((await getContent()).modules).toMatchObject([{ title: 'Sleeve' }, { title: 'Bodice' }]);
  });

  it('keeps the source of a renamed material', async () => {
    const [material] = course.modules[0].materials;

    const { body } = await sendRequest(`PATCH /materials/${material.id}`, { title: 'Warp' });

    expect(body).toMatchObject({ title: 'Warp', body: 'Find the selvedge.' });
  });

  it('keeps the milestone of a deleted module', async () => {
    const moduleId = course.modules[0].id;
    await sendRequest(`POST /courses/${course.id}/milestones`, {
      title: 'Toile',
      dueWeek: 1,
      moduleId,
    });

    await sendRequest(`DELETE /modules/${moduleId}`);

    expect((await getContent()).milestones).toMatchObject([{ title: 'Toile', moduleId: null }]);
  });
}
