import { t } from 'i18next';
import { getErrorCode, type AppErrorCode } from './app-error';

export function describeErrorCode(code: AppErrorCode): string {
  // A newer server may send a code that this release does not define.
  return t([`errors.${code}`, 'errors.unknown']);
}

export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
