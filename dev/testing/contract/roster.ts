import { createCourse, enrollStudent } from '../../../e2e/support/course-factories';

export function defineRosterTests(context) {
  let student, course, enrollment, grade;

  const sendAsStaff = async (route, body) =>
    (await context.sendRequest(context.staff, route, { body })).body;
  const getRoster = () => sendAsStaff(`GET /courses/${course.id}/roster?today=2027-03-08`);

  beforeAll(async () => {
    student = await context.registerStudent();
  });
  beforeEach(async () => {
    course = await createCourse(context.staff);
    enrollment = await enrollStudent(context.staff, student, course);
    grade = await sendAsStaff(`POST /enrollments/${enrollment.id}/grades`, {
      label: 'Toile',
      grade: 'B',
    });
  });

  it('lists a student with overdue milestones and grades', async () => {
    await sendAsStaff(`POST /courses/${course.id}/milestones`, { title: 'Samples', dueWeek: 1 });

    expect(await getRoster()).toEqual({
      items: [
        {
          ...enrollment,
          student: student.user,
          overdueMilestoneTitles: ['Samples'],
          hasSharedPortfolio: false,
          grades: [grade],
        },
      ],
      nextCursor: null,
      summary: { studentCount: 1, averageProgressPct: 0, behindCount: 1 },
      gradeLabels: ['Toile'],
    });
  });

  it('corrects a grade', async () => {
    expect(await sendAsStaff(`PATCH /grades/${grade.id}`, { grade: 'A' })).toEqual({
      ...grade,
      grade: 'A',
    });
  });

  it('deletes a grade', async () => {
    await sendAsStaff(`DELETE /grades/${grade.id}`);

    expect((await getRoster()).items[0].grades).toEqual([]);
  });
}
