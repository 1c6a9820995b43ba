import { randomUUID } from 'node:crypto';
import { createCourse } from '../../../e2e/support/course-factories';

export function defineCourseTests(context) {
  const { sendRequest } = context;
  let draftCourse;

  async function listTitles(user, query) {
    const { body } = await sendRequest(user, `GET /courses?${query}`);
    return body.items.map((course) => course.title);
  }

  beforeAll(async () => {
    await createCourse(context.staff, { title: 'Wall Décor', discipline: 'interior' });
    await createCourse(context.staff, { title: 'decorative stitching' });
    draftCourse = await createCourse(context.staff, { title: 'Stage Decor', published: false });
  });

  it('lists published courses by title', async () => {
    expect(await listTitles(null, 'q=decor')).toEqual(['decorative stitching', 'Wall Décor']);
  });

  it('matches a title without case or accents', async () => {
    expect(await listTitles(null, 'q=WALL+DECOR')).toEqual(['Wall Décor']);
  });

  it('filters courses by discipline', async () => {
    expect(await listTitles(null, 'q=decor&discipline=interior')).toEqual(['Wall Décor']);
  });

  it('continues a list from its cursor', async () => {
    const { body } = await sendRequest(null, 'GET /courses?q=decor&limit=1');

    const response = await sendRequest(null, `GET /courses?q=decor&cursor=${body.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ title: 'Wall Décor' }], nextCursor: null });
  });

  it('lists unpublished courses for staff', async () => {
    expect(await listTitles(context.staff, 'q=stage&visibility=all')).toEqual(['Stage Decor']);
  });

  it('hides an unpublished course from a visitor', async () => {
    const response = await sendRequest(null, `GET /courses/${draftCourse.id}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('returns a course with its modules and no materials', async () => {
    const materials = [{ type: 'text', title: 'Grain', body: 'Find the selvedge.' }];
    const { id, modules } = await createCourse(context.staff, {
      description: 'Shape cloth.',
      modules: [{ title: 'Bodice', materials }],
    });

    const response = await sendRequest(null, `GET /courses/${id}`);

    expect(response.body).toEqual({
      id,
      title: 'Draping and Silhouette',
      discipline: 'fashion',
      level: 'diploma',
      description: 'Shape cloth.',
      durationWeeks: 12,
      coverKey: null,
      coverThumbhash: null,
      intakeDate: '2027-03-01',
      seatLimit: 16,
      seatsTaken: 0,
      seatsLeft: 16,
      moduleCount: 1,
      published: true,
      createdBy: context.staff.user.id,
      modules: [{ id: modules[0].id, courseId: id, order: 0, title: 'Bodice', summary: '' }],
    });
  });

  it('responds to a repeated create with 200 and the first record', async () => {
    const route = `POST /courses/${draftCourse.id}/modules`;
    const id = randomUUID();
    await sendRequest(context.staff, route, { body: { id, title: 'Flats' } });

    const response = await sendRequest(context.staff, route, { body: { id, title: 'Props' } });

    expect(response).toMatchObject({ status: 200, body: { id, title: 'Flats' } });
  });

  it('names each field that is outside its limits', async () => {
    const body = { title: ' ', summary: 'a'.repeat(2001) };

    const response = await sendRequest(context.staff, `POST /courses/${draftCourse.id}/modules`, {
      body,
    });

    expect(response.body.fieldErrors).toEqual({ title: 'required', summary: 'too_big' });
  });

  it('refuses a staff route to a student', async () => {
    const response = await sendRequest(await context.registerStudent(), 'POST /courses', {
      body: {},
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });
}
