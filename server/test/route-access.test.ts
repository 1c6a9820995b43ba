import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { startTestServer } from './support/test-server.ts';
import { createTestStaff, createTestStudent } from './support/user-factories.ts';

// These lists state the access policy apart from the route declarations. A route that is in none
// of them must be for staff only. Access to individual records is tested with each feature.

const VISITOR_ROUTES = [
  'GET /health',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/refresh',
  'GET /auth/authorize',
  'POST /auth/authorize',
  'POST /auth/token',
  'POST /auth/forgot',
  'POST /auth/reset',
  'POST /auth/reset/check',
  'GET /auth/forgot-password',
  'POST /auth/forgot-password',
  'GET /auth/reset-password',
  'POST /auth/reset-password',
  'GET /courses',
  'GET /courses/{id}',
  'GET /pages/courses/{id}',
  'GET /pages/privacy',
  'GET /pages/invitation',
  'POST /pages/invitation',
  'POST /invitations/check',
  'POST /invitations/register',
  'GET /pages/delete-account',
  'POST /pages/delete-account',
  'GET /pages/unsubscribe',
  'POST /pages/unsubscribe',
];

const SIGNED_IN_ROUTES = [
  'POST /auth/logout',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'GET /me/export',
  'POST /uploads',
  'PATCH /uploads/{id}',
  'POST /files',
  // A visitor gets 401 for every key except the cover of a published course.
  'GET /files/{key}',
  'DELETE /files/{key}',
  'POST /files/{key}/stream-token',
  'GET /files/{key}/stream',
  'GET /files/{key}/pages/{pageNumber}',
  'GET /courses/{id}/content',
  'GET /courses/{id}/outline',
  'GET /courses/{id}/state',
  'GET /courses/{id}/lessons',
  'PATCH /enrollments/{id}',
  'GET /dashboard',
  'GET /notifications',
  'POST /notifications/read',
  'GET /submissions',
  'GET /submissions/{id}',
  'GET /milestones/{id}/submissions',
  'POST /submissions/{id}/comments',
  'PATCH /comments/{id}',
  'DELETE /comments/{id}',
  'GET /announcements',
  'GET /courses/{id}/announcements',
  'GET /questions',
  'GET /questions/{id}',
  'GET /materials/{id}/questions',
  'POST /questions/{id}/comments',
];

const STUDENT_ROUTES = [
  'GET /me/storage',
  'POST /enrollments',
  'POST /invitations/accept',
  'POST /modules/{id}/complete',
  'DELETE /modules/{id}/complete',
  'POST /milestones/{id}/complete',
  'DELETE /milestones/{id}/complete',
  'POST /milestones/{id}/submissions',
  'POST /announcements/{id}/seen',
  'POST /materials/{id}/questions',
  'DELETE /questions/{id}',
  'GET /notes',
  'POST /courses/{id}/notes',
  'PATCH /notes/{id}',
  'DELETE /notes/{id}',
  'GET /checkbox-states',
  'PUT /materials/{id}/checkbox-state',
  'PUT /milestones/{id}/checkbox-state',
  'PUT /materials/{id}/position',
  'POST /notifications/opened-materials',
  'GET /projects',
  'POST /projects',
  'GET /projects/{id}',
  'PATCH /projects/{id}',
  'DELETE /projects/{id}',
  'POST /projects/{id}/items',
  'PUT /projects/{id}/items/order',
  'PATCH /items/{id}',
  'DELETE /items/{id}',
  'GET /portfolio',
  'PATCH /portfolio',
  'POST /portfolio/items',
  'PUT /portfolio/items/order',
  'PATCH /portfolio/items/{id}',
  'DELETE /portfolio/items/{id}',
  'POST /portfolio/sections',
  'PUT /portfolio/sections/order',
  'PATCH /portfolio/sections/{id}',
  'DELETE /portfolio/sections/{id}',
  'GET /portfolio/export',
  'GET /portfolio/unprintable-texts',
];

const server = await startTestServer();
const { paths } = JSON.parse(await readFile(new URL('../openapi.json', import.meta.url), 'utf8'));
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

/** Returns the routes that do not refuse the caller with `refusalStatus`, in sorted order. */
async function listAccessibleRoutes(createCaller, refusalStatus) {
  const accessibleRoutes = [];
  for (const route of routes) {
    const [method, path] = route.split(' ');
    // A new caller for each route, because some routes end the session.
    const { client } = await createCaller();
    const response = await client[method.toLowerCase()](path.replace(/\{\w+\}/g, randomUUID()));
    expect(response.status, route).toBeLessThan(500);
    if (response.status !== refusalStatus) accessibleRoutes.push(route);
  }
  return accessibleRoutes.sort();
}

it('returns 401 to a visitor on every route that is not for visitors', async () => {
  const accessibleRoutes = await listAccessibleRoutes(
    () => ({ client: server.visitorClient }),
    401,
  );

  expect(accessibleRoutes).toEqual(VISITOR_ROUTES.toSorted());
});

it('returns 403 to a student on every staff route', async () => {
  const accessibleRoutes = await listAccessibleRoutes(() => createTestStudent(server), 403);

  expect(accessibleRoutes).toEqual(
    [...VISITOR_ROUTES, ...SIGNED_IN_ROUTES, ...STUDENT_ROUTES].sort(),
  );
});

it('returns 403 to staff on every student route', async () => {
  const accessibleRoutes = await listAccessibleRoutes(
    () => createTestStaff(server, { canManageStaff: true }),
    403,
  );

  expect(accessibleRoutes).toEqual(
    routes.filter((route) => !STUDENT_ROUTES.includes(route)).sort(),
  );
});
