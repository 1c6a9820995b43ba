import type {
  AcademicRecord,
  Announcement,
  CheckboxState,
  Comment,
  Course,
  Enrollment,
  Invitation,
  Material,
  MaterialPosition,
  Milestone,
  Module,
  Note,
  Notification,
  Portfolio,
  Project,
  Question,
  StoredFile,
  Submission,
  User,
  WorkItem,
} from '@/services/generated/api';
import { Table } from './table';

// Rows omit what a response derives: seat counts, progress, due dates and file metadata.
export type UserRow = User & { password: string };
export type CourseRow = Omit<Course, 'coverThumbhash' | 'seatsTaken' | 'seatsLeft' | 'moduleCount'>;
export type MaterialRow = Pick<
  Material,
  'id' | 'moduleId' | 'order' | 'type' | 'title' | 'fileKey' | 'url' | 'body'
>;
export type MilestoneRow = Omit<Milestone, 'dueDate' | 'deadline' | 'images'>;
export type SubmissionRow = Omit<
  Submission,
  | 'courseId'
  | 'milestoneTitle'
  | 'studentName'
  | 'firstSubmittedAt'
  | 'deadline'
  | 'isLate'
  | 'comments'
>;
export type EnrollmentRow = Omit<Enrollment, 'progressPct'>;
export type NoteRow = Note & { ownerId: string };
type NotificationRow = Notification & { userId: string };
export type PositionRow = MaterialPosition & { id: string; userId: string; courseId: string };
export type ProjectRow = Omit<Project, 'items'>;
export type QuestionRow = Omit<Question, 'courseTitle' | 'materialType' | 'comments'>;
export type WorkItemRow = Pick<
  WorkItem,
  'id' | 'projectId' | 'ownerId' | 'fileKey' | 'caption' | 'order'
>;
/** `itemIds` may name items that have been deleted since. */
export type PortfolioRow = Omit<Portfolio, 'items'>;
/** `pageTexts` is the `text` variant of a PDF. */
export type FileRow = { id: string; metadata: StoredFile; pageTexts?: string[] };
/** `recordId` is the id of a module, or of a milestone that has no module. */
type CompletionRow = { id: string; enrollmentId: string; recordId: string; completedAt: string };

export class FakeDatabase {
  constructor(readonly mediaDirectory: string) {}

  accessTokens = new Table<{ id: string; sessionId: string; expiresAt: number }>();
  announcements = new Table<Announcement>();
  authSessions = new Table<{ id: string; userId: string }>();
  checkboxStates = new Table<CheckboxState & { id: string; userId: string }>();
  comments = new Table<Comment>();
  completions = new Table<CompletionRow>();
  courses = new Table<CourseRow>();
  enrollments = new Table<EnrollmentRow>();
  files = new Table<FileRow>();
  grades = new Table<AcademicRecord>();
  invitations = new Table<Invitation>();
  materials = new Table<MaterialRow>();
  milestones = new Table<MilestoneRow>();
  modules = new Table<Module>();
  notes = new Table<NoteRow>();
  notifications = new Table<NotificationRow>();
  portfolios = new Table<PortfolioRow>();
  positions = new Table<PositionRow>();
  projects = new Table<ProjectRow>();
  questions = new Table<QuestionRow>();
  submissions = new Table<SubmissionRow>();
  tutors = new Table<{ id: string; courseId: string; userId: string }>();
  users = new Table<UserRow>();
  workItems = new Table<WorkItemRow>();
}
