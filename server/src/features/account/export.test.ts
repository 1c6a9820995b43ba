import { beforeEach, describe, expect, it } from 'vitest';
import { createStudentWithRecords } from '../../../test/support/account-factories.ts';
import { downloadExport } from '../../../test/support/download-export.ts';
import { createTestProject, createTestWorkItem } from '../../../test/support/project-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStudent } from '../../../test/support/user-factories.ts';

const server = await startTestServer({ LOG_LEVEL: 'silent' });

let student, photo, item;
beforeEach(async () => {
  ({ student, photo, item } = await createStudentWithRecords(server));
});

describe('GET /me/export', () => {
  it('contains the photo, the work files and the submitted files', async () => {
    expect(await downloadExport(student)).toEqual({
      'data.json': expect.any(String),
      'profile-photo.jpg': 'photo bytes',
      'projects/01 Linen capsule/01.jpg': 'work bytes',
      'submissions/01 First toile/01.jpg': 'submitted bytes',
    });
  });

  it('contains every kind of record', async () => {
    const archive = await downloadExport(student);

    expect(JSON.parse(archive['data.json'])).toMatchObject({
      profile: { fullName: 'Zoë Marchetti', phone: '020 7946 0958' },
      enrollments: [
        {
          courseTitle: 'Pattern Cutting',
          progressPct: 50,
          completedModules: [{ title: 'Module 1' }],
          grades: [{ grade: 'B' }],
        },
      ],
      notes: [{ body: 'Add ease' }],
      readingPositions: [{ position: 0.5, material: { title: 'Taking measurements' } }],
      projects: [{ items: [{ caption: 'Wrap dress', file: 'projects/01 Linen capsule/01.jpg' }] }],
      portfolio: { title: 'Work by Zoë', itemIds: [item.id] },
    });
  });

  it('omits the password hash', async () => {
    expect((await downloadExport(student))['data.json']).not.toContain('password');
  });

  it('contains no records of another student', async () => {
    const archive = await downloadExport(await createTestStudent(server));

    expect(Object.keys(archive)).toEqual(['data.json']);
    expect(JSON.parse(archive['data.json'])).toEqual({
      profile: expect.objectContaining({ fullName: 'Asha Verma' }),
      enrollments: [],
      notes: [],
      readingPositions: [],
      checkboxStates: [],
      earlierGrades: [],
      questions: [],
      receivedAnnouncements: [],
      sentAnnouncements: [],
      notifications: [],
      tutoredCourses: [],
      invitations: [],
      projects: [],
      submissions: [],
      portfolio: null,
    });
  });

  it.each([
    ['../Week 1/2: 50% é', 'projects/01 Week 1 2 50 é/01.jpg'],
    ['???', 'projects/01/01.jpg'],
  ])('stores the work of project %j at %j', async (title, expectedPath) => {
    const owner = await createTestStudent(server);
    await createTestWorkItem(server, {
      project: await createTestProject(server, { owner, title }),
    });

    expect(Object.keys(await downloadExport(owner))).toEqual(['data.json', expectedPath]);
  });

  it('aborts the response when a file cannot be read', async () => {
    await server.fileStorage.deleteEntry(photo.storageId);

    const headers = { Authorization: `Bearer ${student.accessToken}` };
    const download = fetch(`${server.url}/me/export`, { headers }).then((response) =>
      response.blob(),
    );

    await expect(download).rejects.toThrow(TypeError);
  });
});
