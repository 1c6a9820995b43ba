import { expect, it } from 'vitest';
import { z } from 'zod';
import document from '../../openapi.json' with { type: 'json' };
import { createTestApplication } from '../support/application-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildRequest } from './build-request.ts';
import { operations } from './operations.ts';
import { createRecords } from './records.ts';
import { sendRequest } from './send-request.ts';

const server = await startTestServer();

const jsonOperations = operations.filter(({ responses }) => {
  const { content = {} } = responses[200] ?? responses[201] ?? {};
  return Object.keys(content).join() === 'application/json';
});

/** zod resolves references only under `$defs`. */
function createResponseSchema({ responses }, status) {
  const { schema } = responses[status].content['application/json'];
  const json = JSON.stringify({ ...schema, $defs: document.components.schemas });
  return z.fromJSONSchema(JSON.parse(json.replaceAll('#/components/schemas/', '#/$defs/')));
}

/** Adds to `createRecords`, so that no list in a GET response is empty. */
async function createNestedRecords() {
  const records = await createRecords(server);
  const { staff, student, ids } = records;
  const position = { position: 0.5, viewedAt: new Date() };
  const body = `![Dart](/files/${ids.staffFile})`;
  await Promise.all([
    createTestApplication(server),
    staff.client.patch(`/materials/${ids.materials}`).send({ body }).expect(200),
    student.client.put(`/materials/${ids.materials}/position`).send(position).expect(200),
    student.client
      .patch('/portfolio')
      .send({ itemIds: [ids.items], bio: 'ጥጥ' })
      .expect(200),
  ]);
  return records;
}

// Responses are not filtered by their schemas, so an internal column would reach the client.
it.each(jsonOperations)(
  '$method $path returns exactly its documented fields',
  async (operation) => {
    const request = buildRequest(operation, await createNestedRecords());

    const { status, text } = await sendRequest(server, operation, request);

    expect(status, text).toBeLessThan(300);
    expect(
      createResponseSchema(operation, status).safeParse(JSON.parse(text)).error,
    ).toBeUndefined();
  },
);

it.each(jsonOperations.filter(({ method }) => method === 'GET'))(
  '$method $path returns 304 for its current ETag',
  async (operation) => {
    const request = buildRequest(operation, await createNestedRecords());
    const { etag } = await sendRequest(server, operation, request);
    const header = { ...request.header, 'If-None-Match': etag };

    const { status } = await sendRequest(server, operation, { ...request, header });

    expect(status).toBe(304);
  },
);

it('detects an undocumented field in a nested record', async () => {
  const { student } = await createRecords(server);
  const { body } = await student.client.get('/dashboard');
  const schema = createResponseSchema(
    operations.find(({ id }) => id === 'getDashboard'),
    200,
  );

  const { error } = schema.safeParse({
    ...body,
    enrollments: [{ ...body.enrollments[0], reapplicationId: null }],
  });

  expect(error.issues).toMatchObject([{ code: 'unrecognized_keys', keys: ['reapplicationId'] }]);
});
