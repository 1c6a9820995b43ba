import { hash, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { passwordResetTokens } from '../../src/db/schema/auth.ts';
import { portfolioItems, portfolios, portfolioSections } from '../../src/db/schema/portfolios.ts';
import { notes } from '../../src/db/schema/study.ts';
import { findUserByAccessToken } from '../../src/features/auth/access-token.service.ts';
import { issueAuthorizationCode } from '../../src/features/auth/oauth.service.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { createStreamToken } from '../../src/features/files/streams.service.ts';
import { hashToken } from '../../src/tokens.ts';
import {
  createTestCourse,
  createTestEnrollment,
  createTestGrade,
  createTestMaterial,
  createTestMilestone,
  createTestModule,
} from '../support/course-factories.ts';
import { createTestFile } from '../support/file-factories.ts';
import { createTestInvitation } from '../support/invitation-factories.ts';
import { createTestPdf } from '../support/media-fixtures.ts';
import { insertMessages } from '../support/message-factories.ts';
import { createTestProject, createTestWorkItem } from '../support/project-factories.ts';
import { createReturnedSubmission } from '../support/submission-factories.ts';
import { createTestStaff, createTestStudent } from '../support/user-factories.ts';

const PASSWORD = 'design2024';
const CODE_VERIFIER = 'v'.repeat(43);
const AUTHORIZATION_REQUEST = {
  redirect_uri: 'croquis://auth',
  code_challenge: hash('sha256', CODE_VERIFIER, 'base64url'),
};

const passwordHash = await hashPassword(PASSWORD);
const pdf = { content: await createTestPdf(['Darts']), mime: 'application/pdf', pageCount: 1 };

async function createCredentials(server, { id: userId, email, refreshToken }) {
  const token = randomUUID();
  await server.database
    .insert(passwordResetTokens)
    .values({ tokenHash: hashToken(token), userId, expiresAt: addHours(new Date(), 1) });
  const redirectUrl = new URL(
    await issueAuthorizationCode(server.database, userId, AUTHORIZATION_REQUEST, new Date()),
  );
  return {
    ...AUTHORIZATION_REQUEST,
    code: redirectUrl.searchParams.get('code'),
    code_verifier: CODE_VERIFIER,
    currentPassword: PASSWORD,
    password: PASSWORD,
    email,
    refreshToken,
    token,
  };
}

/** One record of each type. `ids` is keyed by the first path segment of the type's routes. */
export async function createRecords(server) {
  const [staff, student, course, emptyCourse] = await Promise.all([
    createTestStaff(server, { passwordHash, canManageStaff: true }),
    createTestStudent(server, { passwordHash }),
    createTestCourse(server, { timeZone: 'Europe/Lisbon' }),
    createTestCourse(server),
  ]);
  const [module, enrollment, project, milestone, studentFile, staffFile] = await Promise.all([
    createTestModule(server, { course }),
    createTestEnrollment(server, { course, student }),
    createTestProject(server, { owner: student }),
    createTestMilestone(server, { course }),
    createTestFile(server, { uploaderId: student.id }),
    createTestFile(server, { uploaderId: staff.id }),
  ]);
  const pdfFile = await createTestFile(server, { ...pdf, uploaderId: student.id });
  const note = { id: randomUUID(), courseId: course.id, materialTitle: 'Darts', body: 'Pin first' };
  const portfolio = { id: randomUUID(), title: 'First year', visibility: 'institute' };
  const section = { id: randomUUID(), portfolioId: portfolio.id, title: 'Linen', order: 0 };
  const [material, grade, item, credentials, submission] = await Promise.all([
    createTestMaterial(server, { module }),
    createTestGrade(server, { enrollment }),
    createTestWorkItem(server, { project, fileKey: pdfFile.key }),
    createCredentials(server, student),
    createReturnedSubmission(server, { course, enrollment, student }),
    server.database.insert(notes).values({ ...note, ownerId: student.id }),
    server.database.insert(portfolios).values({ ...portfolio, ownerId: student.id }),
  ]);
  const [studentInvitation, staffInvitation] = await Promise.all([
    createTestInvitation(server, { course: emptyCourse, email: student.email }),
    createTestInvitation(server),
  ]);
  const invitationTokens = { student: studentInvitation.token, staff: staffInvitation.token };
  await Promise.all([
    server.database.insert(portfolioSections).values(section),
    server.database
      .insert(portfolioItems)
      .values({ portfolioId: portfolio.id, itemId: item.id, order: 0 }),
  ]);
  const { question, announcement } = await insertMessages(server, { course, student });
  const reader = await findUserByAccessToken(server, student.accessToken);
  const { streamToken } = await createStreamToken(server, reader, studentFile.key);
  const ids = {
    staff: staff.id,
    invitations: studentInvitation.id,
    staffInvitation: staffInvitation.id,
    courses: course.id,
    modules: module.id,
    materials: material.id,
    milestones: milestone.id,
    enrollments: enrollment.id,
    grades: grade.id,
    submissions: submission.id,
    comments: submission.comments[0].id,
    notes: note.id,
    questions: question.id,
    announcements: announcement.id,
    projects: project.id,
    items: item.id,
    portfolios: student.id,
    files: studentFile.key,
    staffFile: staffFile.key,
    emptyCourse: emptyCourse.id,
    pdfFile: pdfFile.key,
    portfolioRecord: portfolio.id,
    portfolioSection: section.id,
    submissionMilestone: submission.milestoneId,
    submissionItem: submission.items[0].id,
  };
  return { staff, student, credentials, invitationTokens, streamToken, ids };
}
