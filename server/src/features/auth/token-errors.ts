import type { Response } from 'express';
import type { ApiError } from '../../http/api-error.ts';

function getOAuthErrorCode({ code, status, details }: ApiError): string {
  if (code === 'invalid_grant') return code;
  if (details.fieldErrors?.grant_type === 'invalid') return 'unsupported_grant_type';
  if (details.fieldErrors?.client_id === 'invalid') return 'invalid_client';
  return status >= 500 ? 'server_error' : 'invalid_request';
}

/** expo-auth-session ignores the status, and treats any body without `error` as tokens. */
export function sendTokenError(response: Response, error: ApiError): void {
  response.json({
    code: error.code,
    message: error.message,
    fieldErrors: error.details.fieldErrors,
    error: getOAuthErrorCode(error),
    error_description: error.message,
  });
}
