import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import { DELETION_CONFIRMATION } from '../account/account.rules.ts';
import { getSubmittedEmail, type FormErrors } from '../auth/form-errors.ts';
import { describeSignInError } from '../auth/sign-in-errors.ts';

const CONFIRMATION_MESSAGE = `Type ${DELETION_CONFIRMATION} in capital letters.`;
/** A repeat after a lost response is indistinguishable from an unknown email. */
const CREDENTIALS_MESSAGE =
  'That email and password don’t match. If you’ve just deleted this account, it’s already gone.';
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
      ...(error.code === 'invalid_credentials' && { password: CREDENTIALS_MESSAGE }),
      ...(error.code === 'last_staff_manager' && { form: LAST_MANAGER_MESSAGE }),
      confirmation: error.details.fieldErrors?.confirmation && CONFIRMATION_MESSAGE,
    });
}
