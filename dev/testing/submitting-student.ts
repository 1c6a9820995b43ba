import { fireEvent, screen } from '@testing-library/react-native';
import { createTestMilestone } from './factories';
import { createTestProject } from './project-factories';
import { createStudentInStartedCourse } from './started-course';
import { pressButtons } from './user-actions';

/** A student with three photos in the course's project, and a milestone that takes submissions. */
export function createSubmittingStudent(milestoneValues = {}) {
  const { api, user, course } = createStudentInStartedCourse();
  const defaults = { title: 'First toile', dueWeek: 3, requiresSubmission: true };
  const milestone = createTestMilestone(api, { course, ...defaults, ...milestoneValues });
  const items = [{ caption: 'Front' }, { caption: 'Side' }, { caption: 'Hem' }];
  const project = createTestProject(api, { owner: user, courseId: course.id, items });
  const route = { name: 'Milestone', params: { courseId: course.id, milestoneId: milestone.id } };
  return { api, user, course, milestone, project, route };
}

export async function selectItems(...captions) {
  for (const name of captions) fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Starts on the milestone's screen. */
export async function submitItems(...captions) {
  await pressButtons(/^Hand in (work|another version)$/);
  await selectItems(...captions);
  await pressButtons(/^Hand in \d+ piece/);
}
