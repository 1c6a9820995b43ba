import createClient from 'openapi-fetch';
import { createFakeApi } from '../../fakes/api/fake-api';
import { createAuthResult } from '../../fakes/api/resources/auth';
import { listMaterials } from '../../fakes/api/resources/materials';
import { updatePortfolio } from '../../fakes/api/resources/portfolio';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from '../factories';
import { createTestAnnouncement, createTestQuestion } from '../message-factories';
import { createTestNotification } from '../notification-factories';
import { createTestProject } from '../project-factories';
import { createTestSubmission } from '../submission-factories';

export const COURSE_ID = 'course';
export const PDF = {
  uri: 'file:///toile',
  purpose: 'work',
  name: 'toile.pdf',
  mime: 'application/pdf',
};

const createResponse = (body, status) => ({ status, body: JSON.stringify(body) });
export const createError = (status, code) => createResponse({ code, message: code }, status);

/** The fake API with a tutor, a course, messages and a student's work. Each has the same ids. */
export function createServer() {
  const api = createFakeApi('');
  const { database } = api;
  const storeFile = (fileKey) =>
    database.files.insertRow({ id: fileKey, metadata: { fileKey, mime: PDF.mime } });

  const staff = createTestStaff(api, { id: 'staff' });
  const student = createTestStudent(api, { id: 'student' });
  const modules = [{ id: 'module', materials: [{ id: 'lesson' }] }];
  const course = createTestCourse(api, { id: COURSE_ID, modules });
  createTestEnrollment(api, { id: 'enrollment', student, course });
  createTestProject(api, { id: 'project', owner: student });
  const item = { id: 'item', projectId: 'project', ownerId: student.id, caption: null, order: 0 };
  database.workItems.insertRow({ ...item, fileKey: storeFile('file').id });
  updatePortfolio(database, student.id, { itemIds: [item.id] });
  createTestSubmission(api, {
    id: 'submission',
    milestone: createTestMilestone(api, { id: 'milestone', course, requiresSubmission: true }),
    student,
    items: [{ fileKey: 'file' }],
    submittedAt: '2027-01-04T09:00:00.000Z',
  });
  createTestQuestion({ api, course, student }, { id: 'question' });
  createTestAnnouncement({ api, course, staff }, { id: 'announcement' });
  for (const id of ['first-notification', 'second-notification'])
    createTestNotification(api, { id, user: student, course, type: 'enrollment_approved' });
  api.failRequests(`DELETE /courses/${COURSE_ID}`, { code: 'course_has_enrollments' });
  // The outline includes each lesson's body, which the editor would load with another request.
  api.interceptRequests('GET /courses/{id}/outline', async (_request, runRoute) => {
    const response = await runRoute();
    if (!response.ok) return response;
    const outline = await response.json();
    for (const module of outline.modules) module.materials = listMaterials(database, module.id);
    return Response.json(outline);
  });

  const signInUser = (userId) => createAuthResult(database, database.users.getRow(userId));

  return {
    api,
    storeFile,
    signInUser,
    /** A client without a queue or faults. It resolves to `{ error }` for a refusal. */
    createOnlineClient: (userId) =>
      createClient({
        baseUrl: api.url,
        fetch: api.fetch,
        headers: { Authorization: `Bearer ${signInUser(userId).accessToken}` },
      }),
    listRows: () => Object.values(database).flatMap((table) => table.listRows?.() ?? []),
    async handleRequest({ url, method, headers, body }) {
      const [, fileKey] = url.split('&fileKey=');
      if (fileKey) return createResponse(storeFile(fileKey).metadata, 201);
      const response = await api.fetch(url, { method, headers, body });
      return { status: response.status, body: await response.text() };
    },
  };
}
