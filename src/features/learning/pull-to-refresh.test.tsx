import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestGrade, createTestMilestone } from '@dev/testing/factories';
import { renderApp } from '@dev/testing/render-app';
import { createStudentInStartedCourse } from '@dev/testing/started-course';

it.each(['Tabs', 'CourseOutline', 'Module', 'Schedule', 'Grades'])(
  'shows a changed course title after a pull to refresh on %s',
  async (name) => {
    const { api, user, course, enrollment } = createStudentInStartedCourse();
    createTestMilestone(api, { course });
    createTestGrade(api, { enrollment });
    const params = { courseId: course.id, moduleId: course.modules[0].id };
    await renderApp({ api, user, route: { name, params } });
    await screen.findAllByText('Draping and Silhouette');
    api.database.courses.updateRow(course.id, { title: 'Eveningwear' });

    await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect((await screen.findAllByText('Eveningwear'))[0]).toBeOnTheScreen();
  },
);
