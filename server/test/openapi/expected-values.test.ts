import { describe, expect, it } from 'vitest';
import { startTestDeployment } from '../support/test-deployment.ts';
import { buildRequest } from './build-request.ts';
import { operations } from './operations.ts';
import { createRecords } from './records.ts';
import { sendRequest } from './send-request.ts';

const TEXT_FIELDS = ['title', 'label', 'fullName', 'caption', 'body'];

const deployment = await startTestDeployment();
const instance = await deployment.startInstance();
// The PATCH of the tus protocol has a binary body, and Upload-Offset is its precondition.
const patchOperations = operations.filter(
  ({ id, method }) => method === 'PATCH' && id !== 'appendUploadChunk',
);

function findTextField({ fields }) {
  return TEXT_FIELDS.find((textField) => fields.some(({ name }) => name === textField));
}

async function createSender(operation) {
  const request = buildRequest(operation, await createRecords(deployment));
  return async (body) => {
    const { status, text } = await sendRequest(instance, operation, { ...request, body });
    return { status, body: JSON.parse(text) };
  };
}

it.each(patchOperations)('declares expectedValues for PATCH $path', ({ fields }) => {
  expect(fields.map(({ name }) => name)).toContain('expectedValues');
});

describe.each(patchOperations.filter(findTextField))('PATCH $path', (operation) => {
  const field = findTextField(operation);
  const buildEdit = (expectedValue, value) => ({
    [field]: value,
    expectedValues: { [field]: expectedValue },
  });

  it('accepts exactly one of 20 concurrent edits with the same expectedValues', async () => {
    const sendBody = await createSender(operation);
    await sendBody({ [field]: 'Toile' });

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => sendBody(buildEdit('Toile', `Toile ${index}`))),
    );

    const [accepted, ...refused] = responses.toSorted(
      (first, second) => first.status - second.status,
    );
    const conflict = { code: 'edit_conflict', currentRecord: { [field]: accepted.body[field] } };
    expect(accepted.status).toBe(200);
    expect(refused).toMatchObject(Array(19).fill({ status: 409, body: conflict }));
  });

  it('accepts a repeated edit, and a next one that expects the untrimmed value', async () => {
    const sendBody = await createSender(operation);
    await sendBody({ [field]: 'Toile' });
    await sendBody(buildEdit('Toile', ' Calico '));

    expect((await sendBody(buildEdit('Toile', ' Calico '))).status).toBe(200);
    expect((await sendBody(buildEdit(' Calico ', 'Muslin'))).body[field]).toBe('Muslin');
  });
});
