import { and, eq, exists, or } from 'drizzle-orm';
import { createRecordOnce } from '../../db/create-record-once.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { assertBelowRecordLimit } from '../../db/record-limit.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { courses } from '../../db/schema/courses.ts';
import { enrollments } from '../../db/schema/enrollments.ts';
import { projects, workItems } from '../../db/schema/projects.ts';
import { buildUpdateValues } from '../../db/values.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireRecord } from '../../http/api-error.ts';
import type { CascadingDeleteRequest } from '../../http/conflict.schemas.ts';
import { assertExpectedChildren, checkExpectedValues } from '../../http/conflicts.ts';
import {
  buildPage,
  NIL_ID,
  parseCursor,
  timestampSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { CreateResult } from '../../http/responders.ts';
import { releaseFiles } from '../files/file-references.service.ts';
import { listReferringPortfolios } from './list-referring-portfolios.ts';
import { findProject, getProjectListQuery } from './projects.query.ts';
import { MAX_PROJECT_COUNT } from './projects.rules.ts';
import {
  updateProjectSchema,
  type CreateProjectRequest,
  type Project,
  type UpdateProjectRequest,
} from './projects.schemas.ts';

/** A record's id with the user who must own it. Another user's record is a 404. */
export interface OwnedId {
  id: string;
  ownerId: string;
}

const INITIAL_SORT_KEY = ['infinity', NIL_ID] as const;

/** A project can be linked to a published course, or to one that its owner has applied to. */
async function lockLinkableCourse(
  transaction: Transaction,
  ownerId: string,
  courseId: string,
): Promise<void> {
  const ownEnrollment = transaction
    .select({ id: enrollments.id })
    .from(enrollments)
    .where(and(eq(enrollments.courseId, courseId), eq(enrollments.studentId, ownerId)));
  const [course] = await transaction
    .select({ id: courses.id })
    .from(courses)
    .where(and(eq(courses.id, courseId), or(courses.published, exists(ownEnrollment))))
    .for('key share');
  requireRecord(course, 'course', courseId);
}

/** Sets `updatedAt`, which locks the project. Lock order: the project, its items, then files. */
export async function touchProject(
  transaction: Transaction,
  { id, ownerId }: OwnedId,
  updatedAt: Date,
): Promise<void> {
  const [project] = await transaction
    .update(projects)
    .set({ updatedAt })
    .where(and(eq(projects.id, id), eq(projects.ownerId, ownerId)))
    .returning({ id: projects.id });
  requireRecord(project, 'project', id);
}

export async function getProject(
  executor: QueryExecutor,
  { id, ownerId }: OwnedId,
): Promise<Project> {
  const project = await findProject(executor, id);
  return requireRecord(project?.ownerId === ownerId ? project : undefined, 'project', id);
}

export async function listProjects(
  { database }: Dependencies,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Project>> {
  const [cursorTimestamp, cursorId] =
    parseCursor(cursor, timestampSortKeySchema) ?? INITIAL_SORT_KEY;
  const rows = await getProjectListQuery(database).execute({
    ownerId,
    cursorTimestamp,
    cursorId,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, (project) => [project.updatedAt, project.id]);
}

export function createProject(
  { database, clock }: Dependencies,
  ownerId: string,
  { id, ...fields }: CreateProjectRequest,
): Promise<CreateResult<Project>> {
  return createRecordOnce(database, {
    id,
    findRecord: findProject,
    matchesRequest: (project) => project.ownerId === ownerId,
    async insertRecord(transaction, projectId) {
      await assertBelowRecordLimit(transaction, {
        ownerColumn: projects.ownerId,
        ownerId,
        maxCount: MAX_PROJECT_COUNT,
        errorCode: 'project_limit_reached',
      });
      if (fields.courseId) await lockLinkableCourse(transaction, ownerId, fields.courseId);
      const rows = await transaction
        .insert(projects)
        .values({ ...fields, id: projectId, ownerId, updatedAt: clock.now() })
        .returning();
      return { ...getOnlyRow(rows), items: [] };
    },
  });
}

export function updateProject(
  { database, clock }: Dependencies,
  ownedId: OwnedId,
  request: UpdateProjectRequest,
): Promise<Project> {
  const { id, ownerId } = ownedId;
  return database.transaction(async (transaction) => {
    if (request.courseId) await lockLinkableCourse(transaction, ownerId, request.courseId);
    await touchProject(transaction, ownedId, clock.now());
    const project = await getProject(transaction, ownedId);
    const changes = checkExpectedValues(project, request, updateProjectSchema);
    await transaction
      .update(projects)
      .set(buildUpdateValues(id, changes))
      .where(eq(projects.id, id));
    return getProject(transaction, ownedId);
  });
}

export function deleteProject(
  { database, clock }: Dependencies,
  ownedId: OwnedId,
  request: CascadingDeleteRequest,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await touchProject(transaction, ownedId, clock.now());
    const project = await getProject(transaction, ownedId);
    const children = [
      ...project.items.map(({ id, caption }) => ({ id, title: caption })),
      ...(await listReferringPortfolios(transaction, eq(workItems.projectId, project.id))),
    ];
    assertExpectedChildren(project, children, request);
    const items = await transaction
      .delete(workItems)
      .where(eq(workItems.projectId, ownedId.id))
      .returning({ fileKey: workItems.fileKey });
    await transaction.delete(projects).where(eq(projects.id, ownedId.id));
    const fileKeys = items.map((item) => item.fileKey);
    await releaseFiles(transaction, fileKeys);
  });
}
