import type {
  AcademicRecord,
  Course,
  Enrollment,
  Material,
  Milestone,
  Module,
  StoredFile,
  User,
} from '@/services/generated/api';
import { createTable, type Table } from './table';
import { createPortfolioTables, type PortfolioTables } from './tables/portfolio';
import { createProjectTables, type ProjectTables } from './tables/projects';
import { createStudyTables, type StudyTables } from './tables/study';

// Rows omit what a response derives: seat counts, progress, due dates and file metadata.
export type UserRow = User & { password: string };
export type CourseRow = Omit<Course, 'coverThumbhash' | 'seatsTaken' | 'seatsLeft' | 'moduleCount'>;
export type MaterialRow = Pick<
  Material,
  'id' | 'moduleId' | 'order' | 'type' | 'title' | 'fileKey' | 'url' | 'body'
>;
export type MilestoneRow = Omit<Milestone, 'dueDate'>;
export type EnrollmentRow = Omit<Enrollment, 'progressPct'> & { applicationId: string };

export interface FileRow {
  id: string;
  uploaderId: string | null;
  idempotencyKey: string | null;
  metadata: StoredFile;
  /** The `text` variant of a PDF. */
  pageTexts?: string[];
}

export interface AuthSessionRow {
  id: string;
  userId: string;
  lastUsedToken: string | null;
}

export interface FakeDatabase extends PortfolioTables, ProjectTables, StudyTables {
  mediaDirectory: string;
  users: Table<UserRow>;
  authSessions: Table<AuthSessionRow>;
  accessTokens: Table<{ id: string; sessionId: string; expiresAt: number }>;
  refreshTokens: Table<{ id: string; sessionId: string; previousToken: string | null }>;
  authorizationCodes: Table<{
    id: string;
    userId: string;
    codeChallenge: string;
    redirectUri: string;
  }>;
  files: Table<FileRow>;
  courses: Table<CourseRow>;
  modules: Table<Module>;
  materials: Table<MaterialRow>;
  milestones: Table<MilestoneRow>;
  enrollments: Table<EnrollmentRow>;
  /** `recordId` is the id of a module, or of a milestone that has no module. */
  completions: Table<{ id: string; enrollmentId: string; recordId: string; completedAt: string }>;
  grades: Table<AcademicRecord>;
}

export function createFakeDatabase(mediaDirectory: string): FakeDatabase {
  return {
    mediaDirectory,
    users: createTable('user'),
    authSessions: createTable('auth session'),
    accessTokens: createTable('access token'),
    refreshTokens: createTable('refresh token'),
    authorizationCodes: createTable('authorization code'),
    files: createTable('file'),
    courses: createTable('course'),
    modules: createTable('module'),
    materials: createTable('material'),
    milestones: createTable('milestone'),
    enrollments: createTable('enrollment'),
    completions: createTable('completion'),
    grades: createTable('grade'),
    ...createPortfolioTables(),
    ...createProjectTables(),
    ...createStudyTables(),
  };
}

export function getNextOrder(siblings: { order: number }[]): number {
  return Math.max(-1, ...siblings.map(({ order }) => order)) + 1;
}

export function sortByOrder<Row extends { order: number }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => first.order - second.order);
}
