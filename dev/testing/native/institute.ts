import { randomUUID } from 'node:crypto';
import { updatePortfolio } from '../../fakes/api/resources/portfolio';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '../factories';
import { createTestApi } from '../fakes';
import { createTestAnnouncement, createTestQuestion } from '../message-factories';
import { createTestNotification } from '../notification-factories';
import { createTestProject } from '../project-factories';
import { createTestComment, createTestSubmission } from '../submission-factories';

const LESSON_BODY = [
  '## Grain',
  'Pin the **calico** along the _centre front_, as in [the guide](https://example.com).',
  '> 1. Mark\n> 2. Cut',
  '| Size | Waist |\n| --- | --: |\n| 10 | 68 |',
  '    seam = 1.5',
].join('\n\n');

const MATERIALS = [
  { type: 'text', body: LESSON_BODY },
  { type: 'pdf' },
  { type: 'video' },
  { type: 'video', url: 'https://www.youtube.com/watch?v=abcdefghijk' },
  { type: 'link' },
];

/** The second of two versions, returned with an annotation. */
function createReviewedSubmission(api, { course, student, staff }) {
  const milestone = createTestMilestone(api, { course, requiresSubmission: true });
  createTestSubmission(api, { milestone, student, items: [{ kind: 'pdf' }] });
  const review = { grade: 'B', returnedAt: new Date().toISOString() };
  const submission = createTestSubmission(api, { milestone, student, ...review });
  const strokes = [[0.2, 0.8].map((x) => ({ x, y: 0.5 }))];
  createTestComment(api, { submission, author: staff, itemId: submission.items[0].id, strokes });
  return submission;
}

/** Also inserts the student's notification. */
function createUnreadAnnouncement({ api, course, student, staff }) {
  const announcement = createTestAnnouncement({ api, course, staff });
  const subject = { type: 'announcement', subjectId: announcement.id, announcement };
  createTestNotification(api, { user: student, course, ...subject });
  return announcement;
}

/** A fake API with a record of every kind that a screen shows. */
export function createTestInstitute() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const staff = createTestStaff(api);
  const course = createTestCourse(api, { modules: [{ materials: MATERIALS }] });
  const [module] = course.modules;
  const [lesson, pdf, video, youTubeVideo, link] = module.materials;
  const enrollment = createTestEnrollment(api, { student, course });
  const items = [{ caption: 'Dress' }, { kind: 'pdf' }];
  const project = createTestProject(api, { owner: student, courseId: course.id, items });

  createTestEnrollment(api, { student: createTestStudent(api), course, status: 'applied' });
  createTestGrade(api, { enrollment });
  api.database.notes.insertRow({
    id: randomUUID(),
    ownerId: student.id,
    courseId: course.id,
    materialId: video.id,
    materialTitle: video.title,
    body: 'Clip the curve.',
    pageNumber: null,
    timeSeconds: 30,
    textFraction: null,
    quotation: null,
    highlight: null,
    createdAt: enrollment.appliedAt,
    updatedAt: enrollment.appliedAt,
  });
  updatePortfolio(api.database, student.id, {
    itemIds: project.items.map(({ id }) => id),
    visibility: 'institute',
  });

  return {
    api,
    users: { visitor: undefined, student, staff },
    courseId: course.id,
    moduleId: module.id,
    milestoneId: createTestMilestone(api, { course }).id,
    enrollmentId: enrollment.id,
    materials: { lesson, pdf, video, youTubeVideo, link },
    project,
    announcementId: createUnreadAnnouncement({ api, course, student, staff }).id,
    questionId: createTestQuestion({ api, course, student, staff }, { reply: 'Yes.' }).id,
    submission: createReviewedSubmission(api, { course, student, staff }),
  };
}
