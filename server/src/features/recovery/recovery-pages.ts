import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import {
  describeEmailError,
  describeRequestError,
  getSubmittedEmail,
  type FormErrors,
} from '../auth/form-errors.ts';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '../users/users.rules.ts';
import { RESET_LINK_LIFETIME_MINUTES, RESET_LINK_PATH } from './recovery.rules.ts';

const PASSWORD_MESSAGES: Record<string, string> = {
  required: 'Choose a password.',
  too_small: 'This password is too short.',
  too_big: `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
  invalid: 'This password needs a digit.',
};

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
    passwordHint: `At least ${PASSWORD_MIN_LENGTH} characters, with one digit.`,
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
      ? { password: PASSWORD_MESSAGES[password] }
      : { form: describeRequestError(error) };
    renderResetPage(config, response, getSubmittedEmail(response), errors);
  };
}
