import type {
  AcademicRecord,
  Course,
  Enrollment,
  Material,
  MaterialPosition,
  Milestone,
  Module,
  Note,
  Portfolio,
  Project,
  StoredFile,
  User,
  WorkItem,
} from '@/services/generated/api';
import { createTable, type Table } from './table';

// Rows omit what a response derives: seat counts, progress, due dates and file metadata.
export type UserRow = User & { password: string };
export type CourseRow = Omit<Course, 'coverThumbhash' | 'seatsTaken' | 'seatsLeft' | 'moduleCount'>;
export type MaterialRow = Pick<
  Material,
  'id' | 'moduleId' | 'order' | 'type' | 'title' | 'fileKey' | 'url' | 'body'
>;
export type MilestoneRow = Omit<Milestone, 'dueDate'>;
export type EnrollmentRow = Omit<Enrollment, 'progressPct'> & { applicationId: string };
export type NoteRow = Note & { ownerId: string };
export type PositionRow = MaterialPosition & { id: string; userId: string; courseId: string };
export type ProjectRow = Omit<Project, 'items'>;
export type WorkItemRow = Pick<
  WorkItem,
  'id' | 'projectId' | 'ownerId' | 'fileKey' | 'caption' | 'order'
>;
/** `itemIds` may name items that have been deleted since. */
export type PortfolioRow = Omit<Portfolio, 'items'>;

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

export interface FakeDatabase {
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
  notes: Table<NoteRow>;
  positions: Table<PositionRow>;
  projects: Table<ProjectRow>;
  workItems: Table<WorkItemRow>;
  portfolios: Table<PortfolioRow>;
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
    notes: createTable('note'),
    positions: createTable('position'),
    projects: createTable('project'),
    workItems: createTable('work item'),
    portfolios: createTable('portfolio'),
  };
}
