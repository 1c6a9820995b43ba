import { randomUUID } from 'node:crypto';

const VALUES_BY_FORMAT = { date: '2027-03-01', 'date-time': '2027-03-01T09:00:00.000Z' };
const VALUES_BY_TYPE = { string: 'Pattern 101', integer: 12, number: 0.5, boolean: true };
const VIDEO_SOURCE = { type: 'video', url: 'https://youtu.be/aaaaaaaaaaa', body: null };
/** A material's valid fields depend on its `type`, so a mutated field needs these values too. */
const DEPENDENT_VALUES = {
  url: { type: 'link', body: null },
  fileKey: { type: 'pdf', body: null },
  chapters: VIDEO_SOURCE,
  captionsKey: VIDEO_SOURCE,
  posterKey: VIDEO_SOURCE,
};

function getValidValue(
  { location, name, schema },
  operation,
  { ids, credentials, invitationTokens, student },
) {
  const valuesByOperation = {
    registerStudent: { email: `${randomUUID()}@example.com` },
    createEnrollment: { courseId: ids.emptyCourse },
    updateEnrollment: { action: 'withdraw' },
    listInvitations: { id: ids.emptyCourse },
    createInvitations: { emails: ['nia@example.com'] },
    checkInvitation: { token: invitationTokens.student },
    acceptInvitation: { token: invitationTokens.student },
    registerInvitee: { token: invitationTokens.staff },
    getInvitationPage: { token: invitationTokens.staff },
    submitInvitationPage: { token: invitationTokens.staff },
    getUnsubscribePage: { token: student.unsubscribeToken },
    submitUnsubscribePage: { token: student.unsubscribeToken },
    inviteStaff: { email: 'marco@example.com' },
    revokeStaffInvitation: { id: ids.staffInvitation },
    addTutor: { userId: ids.staff },
    getCoursePage: { id: ids.courses },
    listLessons: { ids: ids.materials },
    deleteCourse: { id: ids.emptyCourse },
    openUpload: { fileKey: randomUUID() },
    createSubmission: location === 'path' && { id: ids.submissionMilestone },
    listMilestoneRoster: { id: ids.submissionMilestone },
    listMilestoneSubmissions: { id: ids.submissionMilestone, status: undefined },
    listSubmissions: { status: undefined },
    createSubmissionComment: { itemId: ids.submissionItem, pageNumber: null, parentId: null },
    updateQuestion: { resolvedMessageId: ids.questions },
    deleteQuestion: { expectedChildIds: undefined },
    createWorkItem: { fileKey: ids.files },
    removePortfolioItem: { id: ids.items },
    updatePortfolio: {
      coverItemId: ids.items,
      contactEmail: 'asha@example.com',
      contactPhone: '+44 20 7946 0000',
      contactUrl: 'example.com',
    },
    updatePortfolioItem: { id: ids.items, sectionId: ids.portfolioSection, pageNumbers: [1] },
    updatePortfolioSection: { id: ids.portfolioSection },
    deletePortfolioSection: { id: ids.portfolioSection },
    getPagePreview: { key: ids.pdfFile, pageNumber: 1 },
    exportPortfolio: { quality: 'email' },
  };
  const valuesByName = {
    ...credentials,
    id: undefined,
    cursor: undefined,
    fileKey: undefined,
    url: undefined,
    chapters: undefined,
    captionsKey: undefined,
    posterKey: undefined,
    type: 'text',
    phone: '+44 20 7946 0000',
    confirmation: 'DELETE',
    courseId: ids.courses,
    moduleId: ids.modules,
    milestoneId: ids.milestones,
    enrollmentId: ids.enrollments,
    expectedChildIds: [ids.modules, ids.materials, ids.items, ids.portfolioRecord],
    items: [{ fileKey: ids.files }],
    strokes: [Array(2).fill({ x: 0.5, y: 0.5 })],
    dueDay: 4,
    dueTime: '17:00',
    timeZone: 'Europe/Lisbon',
    fallbackTimeZone: 'Europe/Lisbon',
    materialId: ids.materials,
    coverKey: ids.staffFile,
    photoKey: ids.files,
    ...(location === 'path' && { [name]: ids[operation.path.split('/')[1]] }),
    ...valuesByOperation[operation.id],
  };
  if (name in valuesByName) return valuesByName[name];
  if (schema.type === 'array') return [ids.modules, ids.materials, ids.items];
  return (
    schema.const ??
    schema.enum?.[0] ??
    VALUES_BY_FORMAT[schema.format] ??
    VALUES_BY_TYPE[schema.type]
  );
}

/** A valid request for `records`, in which each of `mutations` then replaces one value. */
export function buildRequest(operation, records, mutations = []) {
  const { accessToken } = operation.access === 'staff' ? records.staff : records.student;
  const token = operation.id === 'streamFile' ? records.streamToken : accessToken;
  const header = { Authorization: `Bearer ${token}` };
  const request = { header, path: {}, query: {}, body: {}, raw: {} };
  for (const field of operation.fields) {
    request[field.location][field.name] = getValidValue(field, operation, records);
  }
  for (const { location, name, value } of mutations) {
    Object.assign(request[location], location === 'body' && DEPENDENT_VALUES[name], {
      [name]: value,
    });
  }
  return request;
}
