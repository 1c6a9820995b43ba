import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import {
  describeEmailError,
  describeNewPasswordError,
  describeRequestError,
  getSubmittedEmail,
  NEW_PASSWORD_HINT,
  type FormErrors,
} from '../auth/form-errors.ts';
import { RESET_LINK_LIFETIME_MINUTES, RESET_LINK_PATH } from './recovery.rules.ts';

export function renderResetPage(
  config: Config,
  response: Response,
  email: string,
  errors?: FormErrors,
): void {
  renderPage(config, response, 'reset-password', {
    email,
    // An address has no spaces, so the page lets it wrap between these segments.
    emailSegments: email.split(/(?=[.@_+])/),
    errors,
    passwordHint: NEW_PASSWORD_HINT,
    appLinkPath: RESET_LINK_PATH,
  });
}

export function createForgotPageErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const emailError = describeEmailError(error);
    renderPage(config, response, 'forgot-password', {
      email: getSubmittedEmail(response),
      errors: emailError ? { email: emailError } : { form: describeRequestError(error) },
    });
  };
}

export function createResetPageErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const { token, password } = error.details.fieldErrors ?? {};
    const isExpired = error.code === 'reset_link_expired';
    if (token || isExpired || error.code === 'reset_link_invalid') {
      const lifetimeMinutes = RESET_LINK_LIFETIME_MINUTES;
      renderPage(config, response, 'unusable-reset-link', { isExpired, lifetimeMinutes });
      return;
    }
    const errors = password
      ? { password: describeNewPasswordError(error) }
      : { form: describeRequestError(error) };
    renderResetPage(config, response, getSubmittedEmail(response), errors);
  };
}
