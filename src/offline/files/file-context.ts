import type { Device } from '@/device/device';
import type { ApiClient } from '@/services/api-client';
import type { UserScopes } from '../user-scopes';

/** The parts of a session that fetching and storing a user's files needs. */
export interface FileContext {
  api: ApiClient;
  device: Device;
  scopes: UserScopes;
}
