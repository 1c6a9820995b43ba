import createClient, { type Client } from 'openapi-fetch';
import { readData } from '@/services/api-client';
import type { AuthResult, paths, RegisterRequest, StoredFile } from '@/services/generated/api';
import type { FilePurpose } from '@server/features/files/files.rules';

/** A signed-in user of the real API, for scripts and tests. A refused request rejects. */
export interface ApiUser extends AuthResult {
  api: Client<paths>;
  uploadFile(purpose: FilePurpose, content: Blob | Uint8Array): Promise<StoredFile>;
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(
    `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
  );
}

function createApiUser(baseUrl: string, authResult: AuthResult): ApiUser {
  const headers = { Authorization: `Bearer ${authResult.accessToken}` };
  return {
    ...authResult,
    api: createClient<paths>({ baseUrl, headers, fetch: fetchOrThrow }),
    async uploadFile(purpose, content) {
      const body = new FormData();
      body.set('file', new Blob([content as BlobPart]));
      const response = await fetchOrThrow(
        new Request(`${baseUrl}/files?purpose=${purpose}`, { method: 'POST', headers, body }),
      );
      return (await response.json()) as StoredFile;
    },
  };
}

export async function signInUser(
  baseUrl: string,
  { email, password }: Pick<RegisterRequest, 'email' | 'password'>,
): Promise<ApiUser> {
  const api = createClient<paths>({ baseUrl, fetch: fetchOrThrow });
  return createApiUser(
    baseUrl,
    await readData(api.POST('/auth/login', { body: { email, password } })),
  );
}

export async function registerUser(baseUrl: string, body: RegisterRequest): Promise<ApiUser> {
  const api = createClient<paths>({ baseUrl, fetch: fetchOrThrow });
  return createApiUser(baseUrl, await readData(api.POST('/auth/register', { body })));
}
