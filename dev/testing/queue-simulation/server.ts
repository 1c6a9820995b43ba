import { applyEdit, EMPTY_STATE } from './edits';

const createResponse = (body, status = 200) => ({ status, body: JSON.stringify(body) });
export const createError = (status, code) => createResponse({ code, message: code }, status);

/** Lists in `violations` each request that a correct queue never sends. */
export function createServer() {
  const fileKeys = new Set();
  const latestVersions = new Map();
  let accessGeneration = 0;
  let refreshGeneration = 0;

  function findViolation({ type, id, projectId, fileKey, version }) {
    const hasRecord = (recordId) => server.state.records.some((record) => record.id === recordId);
    if (version < latestVersions.get(id)) return 'arrived after a later edit of its record';
    if (fileKey && !fileKeys.has(fileKey)) return 'arrived before its file';
    if (type === 'create' && projectId && !hasRecord(projectId)) return 'has no parent';
    return type === 'update' && !hasRecord(id) ? 'has no record' : null;
  }

  function handleEdit(edit) {
    const violation = findViolation(edit);
    if (violation) server.violations.push(`${JSON.stringify(edit)} ${violation}`);
    const previousState = server.state;
    latestVersions.set(edit.id, edit.version);
    server.state = applyEdit(previousState, edit);

    const isMissing =
      edit.type === 'delete' && previousState.records.length === server.state.records.length;
    return isMissing ? createError(404, 'not_found') : createResponse({});
  }

  const server = {
    state: EMPTY_STATE,
    violations: [],
    issueTokens: () => ({
      accessToken: `access-${accessGeneration}`,
      refreshToken: `refresh-${refreshGeneration}`,
      expiresIn: 900,
    }),
    expireAccessToken: () => (accessGeneration += 1),
    revokeSession() {
      accessGeneration += 1;
      refreshGeneration += 1;
    },
    handleRequest({ url, headers, body }) {
      const tokens = server.issueTokens();
      if (url.endsWith('/auth/refresh')) {
        const isValid = JSON.parse(body).refreshToken === tokens.refreshToken;
        return isValid ? createResponse(tokens) : createError(401, 'invalid_refresh_token');
      }
      if (headers.Authorization !== `Bearer ${tokens.accessToken}`)
        return createError(401, 'unauthenticated');
      if (url.endsWith('/state')) return createResponse(server.state);
      if (url.endsWith('/edits')) return handleEdit(JSON.parse(body));
      fileKeys.add(url.split('fileKey=')[1]);
      return createResponse({}, 201);
    },
  };
  return server;
}
