import { getSavedFileName } from '@/offline/downloads/download';
import { createCourseTarget, createMaterialTarget } from '@/offline/downloads/download-target';
import {
  createTestCourse,
  createTestEnrollment,
  createTestFile,
  createTestStudent,
} from './factories';
import { createTestApi, createTestDevice } from './fakes';
import { openTestSession } from './open-test-session';

export const FILE_ROUTE = 'GET /files/{key}';

/** A student, their phone, and their course with three files in two modules. */
export function createDownloadFixture() {
  const api = createTestApi();
  const device = createTestDevice(api);
  const user = createTestStudent(api);
  const course = createTestCourse(api, {
    modules: [
      {
        title: 'Working on the bias',
        materials: [
          { type: 'pdf', title: 'Bias handbook', file: { sizeBytes: 100_000 } },
          { type: 'video', title: 'Cowl neck', file: { sizeBytes: 500_000 } },
          { type: 'text', title: 'Why bias grows' },
        ],
      },
      {
        title: 'Skirts',
        materials: [{ type: 'pdf', title: 'Flare chart', file: { sizeBytes: 2000 } }],
      },
    ],
  });
  const enrollment = createTestEnrollment(api, { student: user, course });
  const [pdf, video, , chart] = course.modules.flatMap((module) => module.materials);

  return {
    api,
    device,
    user,
    course,
    enrollment,
    pdf,
    video,
    chart,
    courseTarget: createCourseTarget({ course, modules: course.modules }),
    getTarget: (material) => createMaterialTarget(course.id, material),
    listStoredNames: () => device.fileSystem.listFileNames(`users/${user.id}/downloads`),
    /** Replaces the material's file on the server, and returns the changed material. */
    replaceFile(material) {
      const file = createTestFile(api, { kind: material.type, sizeBytes: 120_000 });
      api.database.materials.updateRow(material.id, { fileKey: file.fileKey });
      return { ...material, ...file };
    },
  };
}

/** Opens the download queue on fake timers. Passing the same `fixture` again simulates a restart. */
export async function openTestDownloadQueue(fixture = createDownloadFixture()) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { api, device, user } = fixture;
  const session = await openTestSession({ api, device, user });
  const queue = session.downloadQueue;
  const getDownload = (material) => queue.store.getState()[material.id];

  return {
    ...fixture,
    session,
    queue,
    getDownload,
    listRanges: () => api.listRequests(FILE_ROUTE).flatMap(({ headers }) => headers.range ?? []),
    /** The checksum of the copy that a viewer would open, or null when there is none. */
    async readSavedMd5(material) {
      const fileName = getDownload(material) && getSavedFileName(getDownload(material));
      return fileName
        ? device.fileSystem.calculateMd5(`${session.scopes.downloads}/${fileName}`)
        : null;
    },
  };
}

/** Runs the transfers until each has finished or is waiting for a response or a retry. */
export function flushTransfers() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Starts the video and delays its second chunk. Resolves to a function that releases it. */
export async function startPartialDownload({ api, queue, video, getTarget }) {
  const releaseResponses = api.delayResponses(FILE_ROUTE, { skipCount: 1 });
  await queue.enqueueDownloads(getTarget(video));
  await flushTransfers();
  return releaseResponses;
}
