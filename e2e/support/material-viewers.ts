import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@dev/paths';
import { createEnrolledModule } from './course-factories';

/** A phone's recording: 4 seconds, stored sideways with a rotation. */
export const PORTRAIT_VIDEO_PATH = 'server/test/fixtures/portrait-with-location.mov';
/** 41 seconds. */
export const LANDSCAPE_VIDEO_PATH = 'dev/seed/assets/video-fashion.mp4';

export const WEB_PAGE = `<!doctype html><meta charset="utf-8"><title>Study collection</title>
<body style="margin: 24px; font: 17px/1.6 Georgia, serif">
<h1>Study collection</h1>
<p>Bias-cut evening dresses of the 1930s can be examined by appointment.</p>
<h2>Before your visit</h2>
<p>Bring a pencil and a soft tape measure. Pens and pins stay outside the study room.</p>`;

/** Markdown as Windows saves it, with a byte order mark and carriage returns. */
export function readPastedLesson() {
  return readFile(path.join(ROOT_DIRECTORY, 'e2e/fixtures/pasted-lesson.txt'), 'utf8');
}

export async function uploadVideo(staff, title, filePath) {
  const bytes = await readFile(path.join(ROOT_DIRECTORY, filePath));
  const { fileKey } = await staff.uploadFile('material', bytes);
  return { type: 'video', title, fileKey };
}

/** Serves `WEB_PAGE` on a free loopback port. */
export async function startWebsite() {
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html', Connection: 'close' }).end(WEB_PAGE);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}

/** Presses the row or card that is titled `title`. */
export function openRow(page, title) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first()
    .click();
}

/** Launches the app as `student`, and opens the module through its course's outline. */
export async function openBiasModule(phone, student) {
  await phone.launchAppAs(student);
  await phone.page.getByRole('button', { name: /^Draping and Silhouette \d+ of/ }).click();
  await openRow(phone.page, 'Working on the bias');
}

export async function openModuleWithMaterials({ phone, staff, student }, materials) {
  const module = await createEnrolledModule(staff, student, materials);
  await openBiasModule(phone, student);
  return module;
}
