import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import { DELETION_CONFIRMATION } from '../account/account.rules.ts';
import { getSubmittedEmail, type FormErrors } from '../auth/form-errors.ts';
import { describeSignInError } from '../auth/sign-in-errors.ts';

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} in capital letters.`;
const LAST_MANAGER_MESSAGE =
  'You’re the only one who can manage staff. In the app, let a colleague manage staff first.';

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
      ...(error.code === 'last_staff_manager' && { form: LAST_MANAGER_MESSAGE }),
      confirmation: error.details.fieldErrors?.confirmation && CONFIRMATION_MESSAGE,
    });
}
