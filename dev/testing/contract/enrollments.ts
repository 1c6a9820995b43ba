import { createCourse, enrollStudent } from '../../../e2e/support/course-factories';

export function defineEnrollmentTests(context) {
  const { registerStudent, sendRequest } = context;
  let student, otherStudent, course;

  const applyToCourse = () =>
    sendRequest(student, 'POST /enrollments', { body: { courseId: course.id } });
  const sendAction = (user, { body: { id } }, action) =>
    sendRequest(user, `PATCH /enrollments/${id}`, { body: { action } });

  beforeAll(async () => {
    student = await registerStudent();
    otherStudent = await registerStudent();
  });
  beforeEach(async () => {
    course = await createCourse(context.staff, { seatLimit: 1 });
  });

  it('creates an application', async () => {
    const { status, body } = await applyToCourse();

    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      courseId: course.id,
      studentId: student.user.id,
      status: 'applied',
      appliedAt: expect.any(String),
      decidedAt: null,
      withdrawnByStaffAt: null,
      progressPct: 0,
    });
  });

  it('lists an application for staff', async () => {
    await applyToCourse();

    const route = `GET /enrollments?status=applied&courseId=${course.id}`;
    const { body } = await sendRequest(context.staff, route);

    expect(body.items).toMatchObject([{ student: student.user, course: { seatsLeft: 1 } }]);
  });

  it('counts an application for staff', async () => {
    await applyToCourse();

    const { body } = await sendRequest(context.staff, 'GET /enrollments/application-counts');

    expect(body.courses.find(({ id }) => id === course.id).applicationCount).toBe(1);
  });

  it('refuses a second application', async () => {
    await applyToCourse();

    expect(await applyToCourse()).toMatchObject({ status: 409, body: { code: 'already_applied' } });
  });

  it('reopens a rejected enrollment with the same id', async () => {
    const application = await applyToCourse();
    await sendAction(context.staff, application, 'reject');

    const { body } = await applyToCourse();

    expect(body).toMatchObject({ id: application.body.id, status: 'applied', decidedAt: null });
  });

  it('refuses an approval in a full course', async () => {
    await enrollStudent(context.staff, otherStudent, course);

    const response = await sendAction(context.staff, await applyToCourse(), 'approve');

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'course_full', message: 'Course is full.' },
    });
  });

  it('frees the seat of a withdrawn enrollment', async () => {
    const application = await applyToCourse();
    await sendAction(context.staff, application, 'approve');

    await sendAction(student, application, 'withdraw');

    expect((await sendRequest(null, `GET /courses/${course.id}`)).body.seatsLeft).toBe(1);
  });

  it('refuses an approval by the applicant', async () => {
    expect((await sendAction(student, await applyToCourse(), 'approve')).status).toBe(403);
  });

  it('hides an enrollment from another student', async () => {
    expect((await sendAction(otherStudent, await applyToCourse(), 'withdraw')).status).toBe(404);
  });
}
