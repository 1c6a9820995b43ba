import { registerUser, signInUser } from '../api-user';
import { backdateRecords } from './backdate-records';
import { DRAPING } from './courses/draping';
import { FINISHES } from './courses/finishes';
import { FOUNDATIONS } from './courses/foundations';
import { LIGHTING } from './courses/lighting';
import { PATTERN_CUTTING } from './courses/pattern-cutting';
import { RESIDENTIAL } from './courses/residential';
import { SPACE_PLANNING } from './courses/space-planning';
import { TEXTILES } from './courses/textiles';
import { DEMO_PASSWORD, STAFF_LOGIN, STUDENT_LOGIN } from './logins';
import { seedCourse } from './seed-course';
import { seedEnrollment } from './seed-enrollment';
import { seedMessages } from './seed-messages';
import { seedNotifications } from './seed-notifications';
import { seedPeople } from './seed-people';
import { seedPortfolio } from './seed-portfolio';
import { createArtworkUploader, seedProjects } from './seed-projects';
import { seedStudy } from './seed-study';
import { seedSubmissions } from './seed-submissions';
import { DEMO_STUDENT } from './students/demo-student';
import { OTHER_STUDENTS } from './students/other-students';
import { SUBMISSIONS_BY_EMAIL } from './submissions/submissions-by-email';
import { uploadAssets } from './upload-assets';

const COURSES = [
  DRAPING,
  FINISHES,
  FOUNDATIONS,
  LIGHTING,
  PATTERN_CUTTING,
  RESIDENTIAL,
  SPACE_PLANNING,
  TEXTILES,
];
const STUDENTS = [DEMO_STUDENT, ...OTHER_STUDENTS];

/** Creates the demo content through the API. The staff login must exist. */
export async function seedDemoData(apiUrl: string, databaseUrl: string): Promise<void> {
  const staff = await signInUser(apiUrl, STAFF_LOGIN);
  const assetKeys = await uploadAssets(staff);
  const courses = await Promise.all(COURSES.map((course) => seedCourse(staff, assetKeys, course)));
  await seedPeople({ apiUrl, databaseUrl }, staff, courses);
  const students = await Promise.all(
    STUDENTS.map(async ({ enrollments, projects = [], ...profile }) => {
      const student = await registerUser(apiUrl, { ...profile, password: DEMO_PASSWORD });
      for (const enrollment of enrollments)
        await seedEnrollment({ staff, student, courses }, enrollment);
      const uploadArtwork = createArtworkUploader(student);
      await seedProjects(student, projects, courses, uploadArtwork);
      const submissions = SUBMISSIONS_BY_EMAIL[profile.email];
      if (submissions) await seedSubmissions({ staff, student, uploadArtwork }, submissions);
      await seedPortfolio(student);
      if (profile.email === DEMO_STUDENT.email) await seedStudy(student, courses);
      return student;
    }),
  );
  await seedMessages(staff, students, courses);
  await seedNotifications({ staff, student: await signInUser(apiUrl, STUDENT_LOGIN), courses });
  await backdateRecords(databaseUrl);
}
