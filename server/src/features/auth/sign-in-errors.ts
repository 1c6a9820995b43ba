import type { Config } from '../../config.ts';
import type { ApiError } from '../../http/api-error.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import {
  describeEmailError,
  describeRequestError,
  getSubmittedEmail,
  type FormErrors,
} from './form-errors.ts';
import { authorizationRequestSchema } from './oauth.schemas.ts';

const CREDENTIALS_MESSAGE = 'That email and password don’t match. Try again.';
const DEACTIVATION_MESSAGE =
  'This account has been deactivated. Ask the institute to reactivate it.';

export function describeSignInError(error: ApiError): FormErrors {
  if (error.code === 'invalid_credentials') return { password: CREDENTIALS_MESSAGE };
  if (error.code === 'account_deactivated') return { form: DEACTIVATION_MESSAGE };
  if (!error.details.fieldErrors) return { form: describeRequestError(error) };
  const { password } = error.details.fieldErrors;
  return {
    email: describeEmailError(error),
    password: password === 'required' ? 'Enter your password.' : password && CREDENTIALS_MESSAGE,
  };
}

/** Renders each error of /auth/authorize as a page. An invalid request is never redirected. */
export function createSignInErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const parameterNames = Object.keys(error.details.fieldErrors ?? {})
      .filter((name) => name in authorizationRequestSchema.shape)
      .join(', ');
    if (parameterNames) {
      renderPage(config, response, 'invalid-sign-in-request', { parameterNames });
      return;
    }

    renderPage(config, response, 'sign-in', {
      email: getSubmittedEmail(response),
      errors: describeSignInError(error),
    });
  };
}
