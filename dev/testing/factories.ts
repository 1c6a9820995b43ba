import { randomBytes } from 'node:crypto';
import { subSeconds } from 'date-fns/subSeconds';
import { getToday } from '@/lib/dates';
import { getPhoneTimeZone } from '@/lib/time-zone';
import { MILESTONE_DEFAULTS } from '@server/features/milestones/milestones.rules';
import { formatCourse } from '../fakes/api/resources/courses';
import { storeFile } from '../fakes/api/resources/file-storage';
import { buildMaterialRow, formatMaterial } from '../fakes/api/resources/materials';
import { formatMilestone } from '../fakes/api/resources/milestones';
import { listModules } from '../fakes/api/resources/modules';
import { formatEnrollment, insertCompletion } from '../fakes/api/resources/progress';
import { insertUser } from '../fakes/api/resources/users';

// Each factory writes to the fake API's database, and returns the record as the API formats it.

const FILE_DEFAULTS = {
  image: { mime: 'image/jpeg', width: 1600, height: 1200 },
  pdf: { mime: 'application/pdf', width: 595, height: 842, pageCount: 12 },
  video: { mime: 'video/mp4', width: 1280, height: 720, durationSeconds: 300 },
};

export function createTestStudent({ database }, values = {}) {
  return insertUser(database, {
    role: 'student',
    fullName: 'Asha Verma',
    email: `user${database.users.listRows().length + 1}@example.com`,
    password: 'calico2027',
    programmeInterest: 'fashion',
    ...values,
  });
}

export function createTestStaff(api, values = {}) {
  const defaults = { role: 'staff', fullName: 'Ines Duarte', programmeInterest: null };
  return createTestStudent(api, { ...defaults, ...values });
}

/** `kind` is `image`, `pdf` or `video`. The content is `bytes`, or `sizeBytes` random bytes. */
export function createTestFile(
  { database },
  { kind = 'pdf', sizeBytes = 2000, bytes = randomBytes(sizeBytes), ...values } = {},
) {
  return storeFile(database, bytes, { ...FILE_DEFAULTS[kind], ...values });
}

function createMaterialSource(api, type, file) {
  if (type === 'text') return { body: 'Pin the calico along the centre front.' };
  if (type === 'link') return { url: 'https://example.com/draping' };
  return { fileKey: createTestFile(api, { kind: type, ...file }).fileKey };
}

/** Without `fileKey`, `url` or `body`, the material gets a source that fits its `type`. */
export function createTestMaterial(api, { module, type = 'text', file, ...values }) {
  const hasSource = values.fileKey || values.url || values.body;
  const row = buildMaterialRow(api.database, module.id, {
    type,
    title: 'Preparing the form',
    ...(hasSource ? {} : createMaterialSource(api, type, file)),
    ...values,
  });
  return formatMaterial(api.database, api.database.materials.insertRow(row));
}

export function createTestModule(api, { course, materials = [], ...values }) {
  const order = listModules(api.database, course.id).length;
  const defaults = { courseId: course.id, order, title: 'The basic bodice', summary: '' };
  const module = api.database.modules.insertRow({ ...defaults, ...values });
  return {
    ...module,
    materials: materials.map((material) => createTestMaterial(api, { module, ...material })),
  };
}

export function createTestMilestone({ database }, { course, ...values }) {
  const defaults = {
    ...MILESTONE_DEFAULTS,
    courseId: course.id,
    title: 'First toile review',
    dueWeek: 2,
  };
  return formatMilestone(database, database.milestones.insertRow({ ...defaults, ...values }));
}

/** A published course that starts today. Each of `modules` is `{ title, materials? }`. */
export function createTestCourse(api, { modules = [], ...values } = {}) {
  const course = api.database.courses.insertRow({
    title: 'Draping and Silhouette',
    discipline: 'fashion',
    level: 'diploma',
    description: 'Shape cloth on the form.',
    durationWeeks: 12,
    coverKey: null,
    intakeDate: getToday(),
    timeZone: getPhoneTimeZone(),
    seatLimit: 16,
    published: true,
    createdBy: null,
    ...values,
  });
  const createdModules = modules.map((module) => createTestModule(api, { course, ...module }));
  return { ...formatCourse(api.database, course), modules: createdModules };
}

/** Completes the first `completedModuleCount` modules: by default all for `completed`, else none. */
export function createTestEnrollment(
  { database },
  { student, course, status = 'active', completedModuleCount, ...values },
) {
  // In the past, so that no later decision in a test has the same timestamp.
  const appliedAt = subSeconds(new Date(), 1).toISOString();
  const row = database.enrollments.insertRow({
    courseId: course.id,
    studentId: student.id,
    status,
    appliedAt,
    decidedAt: status === 'applied' ? null : appliedAt,
    withdrawnByStaffAt: null,
    rejectionMessage: null,
    ...values,
  });
  listModules(database, course.id)
    .slice(0, completedModuleCount ?? (status === 'completed' ? Infinity : 0))
    .forEach((module) => insertCompletion(database, row.id, module.id));
  return formatEnrollment(database, row);
}

export function createTestGrade({ database }, { enrollment, ...values }) {
  const defaults = { label: 'Bodice toile', grade: 'A', remarks: null, recordedBy: null };
  const recordedAt = new Date().toISOString();
  return database.grades.insertRow({
    enrollmentId: enrollment.id,
    recordedAt,
    ...defaults,
    ...values,
  });
}
