import { openAuthStore } from '@/stores/auth.store';
import { createFakeApi } from '../fakes/api/fake-api';
import { createAuthResult } from '../fakes/api/resources/auth';
import { createFakeDevice } from '../fakes/device/fake-device';
import { registerCleanup } from './cleanup';
import { reportUndeclaredUploads } from './declared-uploads';
import { createTemporaryDirectory } from './temporary-directory';

export function createTestApi() {
  const api = createFakeApi(createTemporaryDirectory());
  registerCleanup(() => {
    api.dropRequests('*');
    api.closeConnections();
  });
  return api;
}

export function createTestDevice(api = createTestApi()) {
  const device = createFakeDevice(api.fetch, createTemporaryDirectory());
  reportUndeclaredUploads(device.keyValueStorage);
  return device;
}

/**
 * Creates whichever of `api` and `device` is missing. With `user`, the device holds that user's
 * sign-in; without, it keeps the sign-in that it has.
 */
export async function prepareFakes({
  api = createTestApi(),
  device = createTestDevice(api),
  user,
} = {}) {
  if (user) {
    const auth = await openAuthStore(device.tokenStorage);
    await auth.saveSignIn(createAuthResult(api.database, api.database.users.getRow(user.id)));
  }
  return { api, device, dependencies: { apiUrl: api.url, fetch: device.fetch, device } };
}
