import { courseMutations } from '@/features/course-editor/queries/courses.mutations';
import { materialMutations } from '@/features/course-editor/queries/materials.mutations';
import { milestoneMutations } from '@/features/course-editor/queries/milestones.mutations';
import { moduleMutations } from '@/features/course-editor/queries/modules.mutations';
import { tutorMutations } from '@/features/course-editor/queries/tutors.mutations';
import { progressMutations } from '@/features/learning/queries/progress.mutations';
import { positionMutations } from '@/features/materials/queries/positions.mutations';
import { portfolioItemMutations } from '@/features/portfolio/queries/portfolio-items.mutations';
import { portfolioSectionMutations } from '@/features/portfolio/queries/portfolio-sections.mutations';
import { portfolioMutations } from '@/features/portfolio/queries/portfolio.mutations';
import { reviewMutations } from '@/features/review/queries/review.mutations';
import { gradeMutations } from '@/features/roster/queries/grades.mutations';
import type { MutationDefinition } from '@/offline/mutations/mutation';
import { announcementMutations } from '@/queries/announcements/announcements.mutations';
import { checklistMutations } from '@/queries/checklists/checklists.mutations';
import { videoMutations } from '@/queries/courses/videos.mutations';
import { noteMutations } from '@/queries/notes/notes.mutations';
import { notificationMutations } from '@/queries/notifications/notifications.mutations';
import { profileMutations } from '@/queries/profile/profile.mutations';
import { milestoneProgressMutations } from '@/queries/progress/milestone-progress.mutations';
import { projectMutations } from '@/queries/projects/projects.mutations';
import { workItemMutations } from '@/queries/projects/work-items.mutations';
import { questionMutations } from '@/queries/questions/questions.mutations';
import { replyMutations } from '@/queries/questions/replies.mutations';
import { commentMutations } from '@/queries/submissions/comments.mutations';
import { submissionCreationMutations } from '@/queries/submissions/create-submission.mutations';

/** Every type of queueable edit. The queue finds a stored entry's definition here by its `type`. */
export const mutationDefinitions: MutationDefinition<unknown>[] = [
  ...announcementMutations,
  ...checklistMutations,
  ...commentMutations,
  ...courseMutations,
  ...gradeMutations,
  ...materialMutations,
  ...milestoneMutations,
  ...milestoneProgressMutations,
  ...moduleMutations,
  ...noteMutations,
  ...notificationMutations,
  ...portfolioItemMutations,
  ...portfolioMutations,
  ...portfolioSectionMutations,
  ...positionMutations,
  ...profileMutations,
  ...progressMutations,
  ...projectMutations,
  ...questionMutations,
  ...replyMutations,
  ...reviewMutations,
  ...submissionCreationMutations,
  ...tutorMutations,
  ...videoMutations,
  ...workItemMutations,
];
