import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createTestCourse,
  createTestMaterial,
  createTestModule,
} from '../../../test/support/course-factories.ts';
import { createTestFile } from '../../../test/support/file-factories.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestStaff } from '../../../test/support/user-factories.ts';

const server = await startTestServer({ APP_STORE_URL: 'https://store.example.com/croquis' });

const getPage = ({ id }, client = server.visitorClient) => client.get(`/pages/courses/${id}`);

function readPreviewProperty({ text }, name) {
  const [, content] = text.match(new RegExp(`property="og:${name}" content="([^"]*)"`));
  return content.replaceAll('&#x3D;', '=');
}

it('lists the modules in order', async () => {
  const course = await createTestCourse(server);
  await createTestModule(server, { course, title: 'Sleeves', order: 2 });
  await createTestModule(server, { course, title: 'Darts', summary: 'Pivot and slash', order: 1 });

  expect((await getPage(course)).text).toMatch(/2 modules.*Darts.*Pivot and slash.*Sleeves/s);
});

it('says when a past course ended', async () => {
  const course = await createTestCourse(server, { intakeDate: '2020-03-02', durationWeeks: 1 });

  expect((await getPage(course)).text).toContain('Ended on 8 Mar 2020');
});

it('omits the materials', async () => {
  const course = await createTestCourse(server);
  const module = await createTestModule(server, { course });
  await createTestMaterial(server, { module, title: 'Exam answers' });

  expect((await getPage(course).expect(200)).text).not.toContain('Exam answers');
});

it('links to the course in the app', async () => {
  const course = await createTestCourse(server);

  expect((await getPage(course)).text).toContain(
    `"croquis://courses/${course.id}">Open in Croquis`,
  );
});

it('links only to the configured stores', async () => {
  const { text } = await getPage(await createTestCourse(server));

  expect(text).toContain('href="https://store.example.com/croquis">App Store');
  expect(text).not.toContain('Google Play');
});

it('describes the course for a link preview', async () => {
  const course = await createTestCourse(server);

  const page = await getPage(course);

  expect(['title', 'description', 'url'].map((name) => readPreviewProperty(page, name))).toEqual([
    'Pattern Cutting',
    'Fashion design · Foundation · 12 weeks from 1 Mar 2027',
    `${server.url}/pages/courses/${course.id}`,
  ]);
});

it('serves the cover as the preview image without a token', async () => {
  const cover = await createTestFile(server, { purpose: 'cover', content: 'cover bytes' });
  const page = await getPage(await createTestCourse(server, { coverKey: cover.key }));

  const image = await fetch(readPreviewProperty(page, 'image'));

  expect(await image.text()).toBe('cover bytes');
});

it.each(['fashion', 'interior'])('serves a default cover for %s', async (discipline) => {
  const page = await getPage(await createTestCourse(server, { discipline }));

  const image = await fetch(readPreviewProperty(page, 'image'));

  expect(image.headers.get('content-type')).toBe('image/webp');
});

it('escapes the text that staff entered', async () => {
  const markup = '"><b>Bias';
  const course = await createTestCourse(server, { title: markup, description: markup });
  await createTestModule(server, { course, title: markup, summary: markup });

  const { text } = await getPage(course);

  expect(text).toContain('<h1>&quot;&gt;&lt;b&gt;Bias</h1>');
  expect(text).not.toContain('<b>');
});

it.each([randomUUID(), '3f2a-truncated', '%E0'])('returns a 404 page for the id %s', async (id) => {
  expect((await getPage({ id }).expect(404)).text).toContain('This course isn’t available');
});

it('responds for an unpublished course as for an unknown one, even to staff', async () => {
  const course = await createTestCourse(server, { published: false });
  const staff = await createTestStaff(server);

  const { text } = await getPage(course, staff.client).expect(404);

  expect(text).toBe((await getPage({ id: randomUUID() })).text);
});
