import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import { DELETION_CONFIRMATION } from '../account/account.rules.ts';
import { getSubmittedEmail, type FormErrors } from '../auth/form-errors.ts';
import { describeSignInError } from '../auth/sign-in-errors.ts';

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} in capital letters.`;

export function renderDeletionPage(
  config: Config,
  response: Response,
  errors?: FormErrors & { confirmation?: string },
): void {
  renderPage(config, response, 'delete-account', {
    email: getSubmittedEmail(response),
    confirmationWord: DELETION_CONFIRMATION,
    errors,
  });
}

export function createDeletionPageErrorSender(config: Config): ErrorSender {
  return (response, error) =>
    renderDeletionPage(config, response, {
      ...describeSignInError(error),
      confirmation: error.details.fieldErrors?.confirmation && CONFIRMATION_MESSAGE,
    });
}
