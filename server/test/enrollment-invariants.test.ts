import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestCourse, createTestModule } from './support/course-factories.ts';
import { startTestServer } from './support/test-server.ts';
import { createTestStaff, createTestStudent } from './support/user-factories.ts';

const SEAT_LIMIT = 2;
const STUDENT_COUNT = 3;
const SEEDS = Array.from({ length: 10 }, (_, index) => 20270301 + index);

const server = await startTestServer();

/** A model of one student. `state` is none, applied, approved, rejected or withdrawn. */
async function createStudentModel() {
  const { client } = await createTestStudent(server);
  return { client, state: 'none', enrollmentId: null, completedIds: new Set() };
}

async function createModel() {
  const course = await createTestCourse(server, { seatLimit: SEAT_LIMIT });
  return {
    course,
    staff: await createTestStaff(server),
    moduleIds: [(await createTestModule(server, { course })).id],
    students: await Promise.all(Array.from({ length: STUDENT_COUNT }, createStudentModel)),
    anonymousEnrollments: [],
  };
}

const countSeats = ({ students }) => students.filter(({ state }) => state === 'approved').length;

async function sendAction({ client }, student, action, { isAllowed, newState }) {
  if (!student.enrollmentId) return;
  const request = client.patch(`/enrollments/${student.enrollmentId}`).send({ action });
  await request.expect(isAllowed ? 200 : 409);
  if (isAllowed) student.state = newState;
}

function calculateExpectedProgress({ moduleIds }, { completedIds }) {
  const completedCount = moduleIds.filter((id) => completedIds.has(id)).length;
  return moduleIds.length === 0 ? 0 : Math.floor((100 * completedCount) / moduleIds.length);
}

function getExpectedStatus(model, student) {
  if (student.state !== 'approved') return student.state;
  return calculateExpectedProgress(model, student) === 100 ? 'completed' : 'active';
}

/** Each command sends a request, checks its status against the model, and updates the model. */
const COMMANDS = {
  async applyToCourse({ course }, student) {
    const isAllowed = !['applied', 'approved'].includes(student.state);
    const request = student.client.post('/enrollments').send({ courseId: course.id });
    const { body } = await request.expect(isAllowed ? 201 : 409);
    if (isAllowed) Object.assign(student, { state: 'applied', enrollmentId: body.id });
  },
  approveApplication(model, student) {
    const isAllowed = student.state === 'applied' && countSeats(model) < SEAT_LIMIT;
    return sendAction(model.staff, student, 'approve', { isAllowed, newState: 'approved' });
  },
  rejectApplication({ staff }, student) {
    const isAllowed = student.state === 'applied';
    return sendAction(staff, student, 'reject', { isAllowed, newState: 'rejected' });
  },
  withdrawAsStaff({ staff }, student) {
    const isAllowed = ['applied', 'approved'].includes(student.state);
    return sendAction(staff, student, 'withdraw', { isAllowed, newState: 'withdrawn' });
  },
  withdrawAsStudent(model, student) {
    const isAllowed = ['applied', 'active'].includes(getExpectedStatus(model, student));
    return sendAction(student, student, 'withdraw', { isAllowed, newState: 'withdrawn' });
  },
  async completeModule(_model, { client, state, completedIds }, moduleId) {
    if (!moduleId) return;
    await client.post(`/modules/${moduleId}/complete`).expect(state === 'approved' ? 200 : 403);
    if (state === 'approved') completedIds.add(moduleId);
  },
  async undoCompletion(_model, { client, state, completedIds }, moduleId) {
    if (!moduleId) return;
    await client.delete(`/modules/${moduleId}/complete`).expect(state === 'approved' ? 200 : 403);
    if (state === 'approved') completedIds.delete(moduleId);
  },
  async addModule({ staff, course, moduleIds }) {
    const request = staff.client.post(`/courses/${course.id}/modules`).send({ title: 'Sleeves' });
    moduleIds.push((await request.expect(201)).body.id);
  },
  async deleteModule({ staff, moduleIds }, _student, moduleId) {
    if (!moduleId) return;
    await staff.client.delete(`/modules/${moduleId}`).expect(204);
    moduleIds.splice(moduleIds.indexOf(moduleId), 1);
  },
  async deleteAccount({ anonymousEnrollments }, student) {
    const { client, enrollmentId: id } = student;
    await client.delete('/me').send({ confirmation: 'DELETE' }).expect(204);
    if (id) anonymousEnrollments.push({ id, status: 'withdrawn', studentId: null });
    Object.assign(student, await createStudentModel());
  },
};

function listExpectedEnrollments(model) {
  const enrollments = model.students
    .filter((student) => student.enrollmentId)
    .map((student) => ({
      id: student.enrollmentId,
      status: getExpectedStatus(model, student),
      progressPct: calculateExpectedProgress(model, student),
    }));
  return [...enrollments, ...model.anonymousEnrollments];
}

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function assertMatchesModel(model) {
  const { client } = model.staff;
  const { body: course } = await client.get(`/courses/${model.course.id}`);
  const { body: page } = await client.get(`/enrollments?courseId=${course.id}&limit=100`);
  const expectedEnrollments = listExpectedEnrollments(model);

  expect(course.seatsTaken).toBe(countSeats(model));
  expect(page.items).toHaveLength(expectedEnrollments.length);
  expect(indexById(page.items)).toMatchObject(indexById(expectedEnrollments));
}

const stepArbitrary = fc.record({
  // Half of the steps advance an enrollment, so that runs reach full courses and completions.
  command: fc.oneof(
    fc.constantFrom('applyToCourse', 'approveApplication', 'completeModule'),
    fc.constantFrom(...Object.keys(COMMANDS)),
  ),
  studentIndex: fc.nat(STUDENT_COUNT - 1),
  moduleIndex: fc.nat(11),
});

async function assertStepsMatchModel(steps) {
  const model = await createModel();
  for (const { command, studentIndex, moduleIndex } of steps) {
    const moduleId = model.moduleIds[moduleIndex % model.moduleIds.length];
    await COMMANDS[command](model, model.students[studentIndex], moduleId);
    await assertMatchesModel(model);
  }
}

describe('seatsTaken, status and progressPct', () => {
  // The random steps do not guarantee a completed enrollment.
  it.each(Object.keys(COMMANDS))('equal a model after a completion and %s', async (lastCommand) => {
    const commands = ['applyToCourse', 'approveApplication', 'completeModule', lastCommand];
    const steps = commands.map((command) => ({ command, studentIndex: 0, moduleIndex: 0 }));

    await assertStepsMatchModel(steps);
  });

  it.each(SEEDS)('equal a model after every command of seed %i', async (seed) => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(stepsArbitrary, assertStepsMatchModel);

    await fc.assert(property, { seed, numRuns: 2, unbiased: true });
  });
});
