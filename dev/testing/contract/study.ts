import { createCourse, enrollStudent } from '../../../e2e/support/course-factories';

const MODULE = { title: 'Bodice', materials: [{ type: 'text', title: 'Darts', body: 'Pin.' }] };

export function defineStudyTests(context) {
  const { registerStudent, sendRequest } = context;
  let student, course, material;

  const savePosition = (body) =>
    sendRequest(student, `PUT /materials/${material.id}/position`, { body });
  const createNote = () =>
    sendRequest(student, `POST /courses/${course.id}/notes`, {
      body: { materialId: material.id, materialTitle: 'Darts', textFraction: 0.5, body: 'Press.' },
    });

  beforeEach(async () => {
    student = await registerStudent();
    course = await createCourse(context.staff, { modules: [MODULE] });
    [material] = course.modules[0].materials;
    await enrollStudent(context.staff, student, course);
  });

  it('returns the most recently viewed position with the dashboard', async () => {
    await savePosition({ position: 0.4, viewedAt: '2025-03-05T10:00:00.000Z' });
    await savePosition({ position: 1, isFinished: true, viewedAt: '2025-03-04T10:00:00.000Z' });

    const { body } = await sendRequest(student, 'GET /dashboard');

    expect(body.lastMaterialPosition).toEqual({
      courseId: course.id,
      moduleId: material.moduleId,
      materialId: material.id,
      title: 'Darts',
      type: 'text',
      pageCount: null,
      durationSeconds: null,
      position: 0.4,
      isFinished: true,
      viewedAt: '2025-03-05T10:00:00.000Z',
    });
  });

  it('lists a note after its material is deleted', async () => {
    const { body: note } = await createNote();
    await sendRequest(context.staff, `DELETE /materials/${material.id}`);

    const { body } = await sendRequest(student, 'GET /notes');

    expect(body).toEqual({ items: [{ ...note, materialId: null }], nextCursor: null });
  });

  it('responds to an edit of another student’s note with 404', async () => {
    const { body: note } = await createNote();

    const response = await sendRequest(await registerStudent(), `PATCH /notes/${note.id}`, {
      body: { body: 'Changed' },
    });

    expect(response.status).toBe(404);
  });
}
