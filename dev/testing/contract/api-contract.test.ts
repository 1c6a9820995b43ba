import { randomUUID } from 'node:crypto';
import { registerUser, signInUser } from '../../api-user';
import { createFakeApi } from '../../fakes/api/fake-api';
import { startScratchServer } from '../../processes/scratch-server';
import { STAFF_LOGIN, STUDENT_LOGIN } from '../../seed/logins';
import { createTestStaff } from '../factories';
import { createTemporaryDirectory } from '../temporary-directory';
import { defineAccountTests } from './accounts';
import { defineCourseTests } from './courses';
import { defineEnrollmentTests } from './enrollments';
import { defineFileTests } from './files';
import { defineLearningTests } from './learning';
import { defineAccountLifecycleTests } from './account-lifecycle';
import { defineCourseEditingTests } from './course-editing';
import { definePortfolioTests } from './portfolio';
import { defineProjectTests } from './projects';
import { defineRosterTests } from './roster';
import { defineStudyTests } from './study';

function startFakeServer() {
  const api = createFakeApi(createTemporaryDirectory());
  createTestStaff(api, STAFF_LOGIN);
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);
  return { url: api.url, close: () => fetchSpy.mockRestore() };
}

describe.each([
  ['the fake API', startFakeServer],
  ['the real server', startScratchServer],
])('%s', (_name, startServer) => {
  let server;
  const context = {
    registerStudent: (values) =>
      registerUser(server.url, {
        ...STUDENT_LOGIN,
        email: `${randomUUID()}@example.com`,
        programmeInterest: 'fashion',
        ...values,
      }),

    /** `route` is a method and a path, and a null `user` is a visitor. Resolves for any status. */
    async sendRequest(user, route, { body, headers } = {}) {
      const [method, path] = route.split(' ');
      const response = await fetch(server.url + path, {
        method,
        headers: {
          ...(user && { Authorization: `Bearer ${user.accessToken}` }),
          ...(body && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        body: JSON.stringify(body),
      });
      const isJson = response.headers.get('Content-Type')?.includes('json');
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await (isJson ? response.json() : response.text()),
      };
    },
  };

  beforeAll(async () => {
    server = await startServer();
    context.url = server.url;
    context.staff = await signInUser(server.url, STAFF_LOGIN);
  });
  afterAll(() => server?.close());

  describe('accounts', () => defineAccountTests(context));
  describe('courses', () => defineCourseTests(context));
  describe('enrollments', () => defineEnrollmentTests(context));
  describe('learning', () => defineLearningTests(context));
  describe('files', () => defineFileTests(context));
  describe('account lifecycle', () => defineAccountLifecycleTests(context));
  describe('course editing', () => defineCourseEditingTests(context));
  describe('portfolio', () => definePortfolioTests(context));
  describe('projects', () => defineProjectTests(context));
  describe('roster', () => defineRosterTests(context));
  describe('study', () => defineStudyTests(context));
});
