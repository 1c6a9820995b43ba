import { createCourse, enrollStudent } from '../../../e2e/support/course-factories';

const MODULES = [
  { title: 'Bodice', materials: [{ type: 'link', title: 'Archive', url: 'example.com/archive' }] },
  { title: 'Skirt' },
  { title: 'Sleeve' },
];

export function defineLearningTests(context) {
  const { registerStudent, sendRequest } = context;
  let student, course, enrollment;

  const completeModule = (index) =>
    sendRequest(student, `POST /modules/${course.modules[index].id}/complete`);
  const getContent = (user) => sendRequest(user, `GET /courses/${course.id}/content`);
  const getDashboard = async () => (await sendRequest(student, 'GET /dashboard')).body;
  const createMilestone = async (body) =>
    (await sendRequest(context.staff, `POST /courses/${course.id}/milestones`, { body })).body;
  const withdrawStudent = () =>
    sendRequest(student, `PATCH /enrollments/${enrollment.id}`, { body: { action: 'withdraw' } });

  beforeEach(async () => {
    student = await registerStudent();
    course = await createCourse(context.staff, { modules: MODULES });
    enrollment = await enrollStudent(context.staff, student, course);
  });

  it('returns the materials of each module', async () => {
    const { body } = await getContent(student);

    expect(body.modules[0].materials).toEqual([
      {
        id: expect.any(String),
        moduleId: course.modules[0].id,
        order: 0,
        type: 'link',
        title: 'Archive',
        url: 'https://example.com/archive',
        fileKey: null,
        body: null,
        sizeBytes: null,
        md5: null,
        mime: null,
        width: null,
        height: null,
        pageCount: null,
        durationSeconds: null,
        images: [],
      },
    ]);
  });

  it('returns the content to staff without an enrollment', async () => {
    expect(await getContent(context.staff)).toMatchObject({
      status: 200,
      body: { enrollment: null },
    });
  });

  it('refuses the content after a withdrawal', async () => {
    await withdrawStudent();

    expect(await getContent(student)).toMatchObject({
      status: 403,
      body: { code: 'not_enrolled' },
    });
  });

  it('refuses a completion after a withdrawal', async () => {
    await withdrawStudent();

    expect(await completeModule(0)).toMatchObject({ status: 403, body: { code: 'not_enrolled' } });
  });

  it('counts a repeated completion once', async () => {
    await completeModule(0);

    expect(await completeModule(0)).toMatchObject({ status: 200, body: { progressPct: 33 } });
  });

  it('completes the enrollment with its last module', async () => {
    await Promise.all([0, 1].map(completeModule));

    expect((await completeModule(2)).body).toMatchObject({ status: 'completed', progressPct: 100 });
  });

  it('returns a completed enrollment to active when a completion is undone', async () => {
    await Promise.all([0, 1, 2].map(completeModule));

    const { body } = await sendRequest(student, `DELETE /modules/${course.modules[0].id}/complete`);

    expect(body).toMatchObject({ status: 'active', progressPct: 66 });
  });

  it('recalculates progress when a module is added', async () => {
    await Promise.all([0, 1, 2].map(completeModule));

    await sendRequest(context.staff, `POST /courses/${course.id}/modules`, {
      body: { title: 'Collar' },
    });

    expect((await getDashboard()).enrollments).toMatchObject([
      { status: 'active', progressPct: 75 },
    ]);
  });

  it('returns the dashboard with each enrollment’s course and modules', async () => {
    expect(await getDashboard()).toEqual({
      profile: student.user,
      enrollments: [
        {
          ...enrollment,
          course: {
            id: course.id,
            title: 'Draping and Silhouette',
            discipline: 'fashion',
            level: 'diploma',
            coverKey: null,
            coverThumbhash: null,
            intakeDate: '2027-03-01',
            durationWeeks: 12,
          },
          modules: course.modules.map(({ id, title }) => ({ id, title, completedAt: null })),
        },
      ],
      milestones: [],
      grades: [],
      lastMaterialPosition: null,
    });
  });

  it('lists milestones by due date', async () => {
    await createMilestone({ title: 'Jury', dueWeek: 12 });
    await createMilestone({ title: 'Toile', dueWeek: 2 });

    expect((await getDashboard()).milestones).toMatchObject([
      { title: 'Toile', dueDate: '2027-03-14' },
      { title: 'Jury', dueDate: '2027-05-23' },
    ]);
  });

  it('completes only the milestone of a completed module', async () => {
    await createMilestone({ title: 'Toile', dueWeek: 2, moduleId: course.modules[0].id });
    await createMilestone({ title: 'Jury', dueWeek: 12 });

    await completeModule(0);

    expect((await getDashboard()).milestones).toMatchObject([
      { completedAt: expect.any(String) },
      { completedAt: null, moduleId: null },
    ]);
  });

  it.each([
    [['POST'], expect.any(String)],
    [['POST', 'DELETE'], null],
  ])('stores the completion of a milestone after %j', async (methods, completedAt) => {
    const { id } = await createMilestone({ title: 'Jury', dueWeek: 12 });

    for (const method of methods)
      await sendRequest(student, `${method} /milestones/${id}/complete`);

    expect((await getDashboard()).milestones).toMatchObject([{ completedAt }]);
  });

  it('refuses the completion of a milestone that has a module', async () => {
    const { id } = await createMilestone({
      title: 'Toile',
      dueWeek: 2,
      moduleId: course.modules[0].id,
    });

    expect(await sendRequest(student, `POST /milestones/${id}/complete`)).toMatchObject({
      status: 409,
      body: { code: 'milestone_has_module' },
    });
  });

  it('lists the newest grade first', async () => {
    const route = `POST /enrollments/${enrollment.id}/grades`;
    await sendRequest(context.staff, route, { body: { label: 'Toile', grade: 'B' } });
    await sendRequest(context.staff, route, {
      body: { label: 'Jury', grade: 'A', remarks: 'Clean seams.' },
    });

    expect((await getDashboard()).grades).toMatchObject([
      { label: 'Jury', grade: 'A', remarks: 'Clean seams.', courseId: course.id },
      { label: 'Toile', grade: 'B', remarks: null, courseId: course.id },
    ]);
  });
}
