import { mutationDefinitions } from '@/providers/mutation-definitions';
import { openSession } from '@/session/open-session';
import { openAppStores } from '@/stores/app-stores';
import { selectSignedInAccount } from '@/stores/auth.store';
import { registerCleanup } from './cleanup';
import { createTestStudent } from './factories';
import { createTestApi, prepareFakes } from './fakes';

/**
 * Opens a `Session` without React, with the options of `prepareFakes`. To simulate a restart, close
 * it and open another with the same `api` and `device`.
 */
export async function openTestSession({ definitions = mutationDefinitions, ...options } = {}) {
  const { device, dependencies } = await prepareFakes(options);
  const stores = await openAppStores(device);
  const account = selectSignedInAccount(stores.auth.store.getState());
  const session = await openSession({ dependencies, stores, account, definitions });
  registerCleanup(session.close);
  return session;
}

/** Opens the session of a new student on a new fake API. */
export async function openStudentSession() {
  const api = createTestApi();
  const student = createTestStudent(api);
  const session = await openTestSession({ api, user: student });
  return { api, student, session, device: session.device };
}
