import type {
  Chapter,
  CreateCommentRequest,
  CreateCourseRequest,
  CreateGradeRequest,
  CreateMilestoneRequest,
  CreateProjectRequest,
  ProgrammeInterest,
  UpdateSubmissionRequest,
} from '@/services/generated/api';

/** `file` is relative to lessons/ for a text material, and otherwise to assets/. */
export type MaterialSeed =
  | { type: 'text' | 'pdf'; title: string; file: string }
  | {
      type: 'video';
      title: string;
      file: string;
      captionsFile: string;
      posterFile: string;
      chapters: Chapter[];
    }
  | { type: 'link'; title: string; url: string };

export interface MilestoneSeed extends CreateMilestoneRequest {
  /** Relative to lessons/. */
  instructionsFile?: string;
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
  rejectionMessage?: string;
  completedModuleCount?: number;
  /** A grade is first recorded as its `earlierGrade`, and then corrected. */
  grades?: (CreateGradeRequest & { earlierGrade?: CreateGradeRequest['grade'] })[];
}

interface ItemSeed {
  /** Names a JPEG in work/, without its extension. */
  artwork: string;
  caption?: string;
}

export interface ProjectSeed extends CreateProjectRequest {
  course?: CourseSeed;
  items?: ItemSeed[];
}

interface CommentSeed extends CreateCommentRequest {
  itemIndex?: number;
  /** By the student and by staff in turn. */
  replies?: string[];
}

export interface ReviewSeed extends UpdateSubmissionRequest {
  offsetDays: number;
  time: string;
  /** Defaults to true. */
  isReturned?: boolean;
  comments: CommentSeed[];
}

export interface SubmissionSeed {
  milestoneTitle: string;
  /** Days from today to `submittedAt`. */
  offsetDays: number;
  time: string;
  note?: string;
  items: ItemSeed[];
  review?: ReviewSeed;
}

export interface StudentSeed {
  fullName: string;
  email: string;
  programmeInterest: ProgrammeInterest;
  enrollments: EnrollmentSeed[];
  projects?: ProjectSeed[];
}
