import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ZoomableAnnotatedImage } from '@/components/annotations/ZoomableAnnotatedImage';
import {
  createTestCourse,
  createTestEnrollment,
  createTestMilestone,
  createTestStaff,
  createTestStudent,
} from './factories';
import { createTestApi } from './fakes';
import { renderApp } from './render-app';
import { createTestSubmission } from './submission-factories';

/** A milestone that requires a submission, with functions that open it as a staff member. */
export function createReviewFixture() {
  const api = createTestApi();
  const staff = createTestStaff(api);
  const course = createTestCourse(api);
  const milestone = createTestMilestone(api, { course, requiresSubmission: true });
  const renderRoute = (name, params) => renderApp({ api, user: staff, route: { name, params } });

  function enrollStudent(fullName) {
    const student = createTestStudent(api, { fullName });
    createTestEnrollment(api, { student, course });
    return student;
  }

  return {
    api,
    staff,
    milestone,
    enrollStudent,
    submitWork: ({ fullName = 'Asha Verma', student = enrollStudent(fullName), ...values } = {}) =>
      createTestSubmission(api, { milestone, student, ...values }),
    renderMilestones: () =>
      renderRoute('CourseEditor', { courseId: course.id, section: 'milestones' }),
    renderGrid: () =>
      renderRoute('Submissions', { courseId: course.id, milestoneId: milestone.id }),
    renderReview: ({ id }, params = {}) => renderRoute('Review', { submissionId: id, ...params }),
  };
}

/** Sends the gesture `testId` to the image, after laying it out 400 points wide. */
export async function fireImageGesture(testId, events) {
  await screen.findByRole('img', { name: /^Photo/ });
  fireEvent(screen.UNSAFE_getByType(ZoomableAnnotatedImage).findByType('View'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 1000 } },
  });
  // GestureDetector attaches its new callbacks asynchronously.
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}
