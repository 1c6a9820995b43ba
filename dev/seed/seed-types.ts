import type {
  CreateCourseRequest,
  CreateGradeRequest,
  CreateProjectRequest,
  ProgrammeInterest,
} from '@/services/generated/api';

/** `file` is relative to lessons/ for a text material, and otherwise to assets/. */
export type MaterialSeed =
  | { type: 'text' | 'pdf' | 'video'; title: string; file: string }
  | { type: 'link'; title: string; url: string };

interface MilestoneSeed {
  title: string;
  dueWeek: number;
}

export interface ModuleSeed {
  title: string;
  summary: string;
  materials?: MaterialSeed[];
  milestone?: MilestoneSeed;
}

export interface CourseSeed extends Omit<CreateCourseRequest, 'id' | 'coverKey' | 'intakeDate'> {
  /** Relative to assets/. */
  coverFile: string;
  /** Days from today to `intakeDate`: negative for a course that has started. */
  intakeOffsetDays: number;
  modules: ModuleSeed[];
  /** The milestones without a module. */
  milestones?: MilestoneSeed[];
}

export interface EnrollmentSeed {
  course: CourseSeed;
  /** Defaults to `approve`. With `pending`, the enrollment stays `applied`. */
  decision?: 'approve' | 'reject' | 'pending';
  completedModuleCount?: number;
  grades?: CreateGradeRequest[];
}

export interface ProjectSeed extends CreateProjectRequest {
  course?: CourseSeed;
  /** `artwork` names a JPEG in work/, without its extension. */
  items?: { artwork: string; caption?: string }[];
}

export interface StudentSeed {
  fullName: string;
  email: string;
  programmeInterest: ProgrammeInterest;
  enrollments: EnrollmentSeed[];
  projects?: ProjectSeed[];
}
