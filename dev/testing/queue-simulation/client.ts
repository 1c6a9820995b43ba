import assert from 'node:assert/strict';
import { STAFF_MESSAGE_PLANNERS, STUDENT_MESSAGE_PLANNERS } from './message-planners';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { PDF } from './server';
import { STAFF_PLANNERS } from './staff-planners';
import { STUDENT_PLANNERS } from './student-planners';
import { REVIEW_PLANNERS, SUBMISSION_PLANNERS } from './submission-planners';
import { createTracedDefinitions } from './traced-definitions';

const PLANNERS_BY_ROLE = {
  staff: { ...STAFF_PLANNERS, ...REVIEW_PLANNERS, ...STAFF_MESSAGE_PLANNERS },
  student: { ...STUDENT_PLANNERS, ...SUBMISSION_PLANNERS, ...STUDENT_MESSAGE_PLANNERS },
};

const listTypedTexts = (value) => JSON.stringify(value).match(/text-\d+-\d+/g) ?? [];

/** A user with a phone and a connection. `edits` lists every edit that the phone stored, in order. */
export async function createClient(server, role, clientIndex) {
  const edits = [];
  const appliedIds = new Set();
  const discardedIds = [];
  const seenTexts = new Set();
  const definitions = createTracedDefinitions(appliedIds);
  const network = createNetwork({ handleRequest });
  const phone = await createPhone({ server, network, role, definitions });
  let editCount = 0;

  async function handleRequest(request) {
    if (request.method !== 'PATCH') return server.handleRequest(request);
    const unseenTexts = listTypedTexts(server.listRows()).filter((text) => !seenTexts.has(text));
    const response = await server.handleRequest(request);
    const storedTexts = listTypedTexts(server.listRows());
    for (const text of unseenTexts)
      assert(storedTexts.includes(text), `${request.body} overwrote the unseen ${text}`);
    return response;
  }

  async function enqueueEdit(edit, { typeIndex, index }) {
    const { mutationQueue, uploadQueue } = phone.session;
    const state = phone.getVisibleState();
    const planners = Object.entries(PLANNERS_BY_ROLE[role]).filter(
      ([, { listTargets }]) => listTargets(state).length > 0,
    );
    const [type, { listTargets, planEdit }] = planners[typeIndex % planners.length];
    const targets = listTargets(state);
    const text = `text-${edit.id}`;
    listTypedTexts([state, text]).forEach((seenText) => seenTexts.add(seenText));

    const enqueueFile = () => uploadQueue.enqueueUpload(PDF);
    const step = { state, id: `record-${edit.id}`, text, index, enqueueFile };
    const payload = await planEdit(targets[index % targets.length], step);
    const definition = definitions.find((candidate) => candidate.type === type);
    Object.assign(edit, {
      type,
      payload,
      operation: definition.operation,
      isBackground: definition.isBackground,
      ...definition.getTargets(payload),
    });
    await mutationQueue.enqueueMutation(definition, { ...payload, editIds: [edit.id] });
  }

  async function makeEdit(step) {
    editCount += 1;
    const edit = { id: `${clientIndex}-${editCount}` };
    let isConfirmed = false;
    void enqueueEdit(edit, step).then(() => (isConfirmed = true));
    await phone.waitUntilIdle();
    // An edit during which the app was killed counts exactly when it reached the disk.
    if (isConfirmed || hasWritten(`"${edit.id}"]`)) edits.push(edit);
  }

  function discardEdit(edit) {
    discardedIds.push(...edit.payload.editIds);
    return phone.session.mutationQueue.discardMutation(edit);
  }

  const hasWritten = (text) => phone.disk.writtenValues.some((value) => value.includes(text));

  /** The edits that are not applied, not shown to the user, and not void through a later deletion. */
  function listLostEdits() {
    const shownIds = [
      ...discardedIds,
      ...phone.listEdits().flatMap(({ payload }) => payload.editIds),
    ];
    const storedIds = server.listRows().map(({ id }) => id);
    const isVoidedBy = ({ recordId, parentIds = [] }, later) =>
      later.operation === 'delete' &&
      [recordId, ...parentIds].includes(later.recordId) &&
      (appliedIds.has(later.id) || !storedIds.includes(later.recordId));
    return edits.filter(
      (edit, index) =>
        !appliedIds.has(edit.id) &&
        !shownIds.includes(edit.id) &&
        !edits.slice(index + 1).some((later) => isVoidedBy(edit, later)),
    );
  }

  return { role, phone, network, edits, makeEdit, discardEdit, hasWritten, listLostEdits };
}
