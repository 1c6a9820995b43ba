import type { Response } from 'express';
import type { Config } from '../../config.ts';
import type { ApiError } from '../../http/api-error.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import { renderPage } from '../../http/render-page.ts';
import {
  describeNewPasswordError,
  describeRequestError,
  NEW_PASSWORD_HINT,
  type FormErrors,
} from '../auth/form-errors.ts';
import { describeSignInError } from '../auth/sign-in-errors.ts';
import { FULL_NAME_MAX_LENGTH } from '../users/users.rules.ts';
import { describeInvitation } from './invitation-mail.ts';
import {
  INVITATION_LIFETIME_DAYS,
  INVITATION_LINK_PATH,
  LINK_ERROR_CODES,
} from './invitations.rules.ts';
import type { InvitationPreview } from './invitations.schemas.ts';

const UNUSABLE_LINK_TEXTS = {
  invitation_invalid: {
    heading: 'This link doesn’t work',
    message:
      'A newer invitation has replaced it, or part of it is missing. Open your latest email.',
  },
  invitation_expired: {
    heading: 'This invitation has expired',
    message: `An invitation works for ${INVITATION_LIFETIME_DAYS} days. Ask the person who invited you to send it again.`,
  },
  invitation_accepted: {
    heading: 'This invitation has already been used',
    message: 'If that was you, open Croquis on your phone and sign in.',
  },
  invitation_revoked: {
    heading: 'This invitation was revoked',
    message: 'If you think that’s a mistake, ask the person who invited you.',
  },
  email_taken: {
    heading: 'This address already has an account',
    message: 'A staff invitation can only create a new account. Ask for one to another address.',
  },
  internal_error: {
    heading: 'We couldn’t open this invitation',
    message: 'Something went wrong on our side. Please try again.',
  },
};

export function renderInvitationPage(
  config: Config,
  response: Response,
  invitation: InvitationPreview,
  errors?: FormErrors,
): void {
  if (invitation.hasAccount && !invitation.course) {
    renderPage(
      config,
      response.status(409),
      'unusable-invitation',
      UNUSABLE_LINK_TEXTS.email_taken,
    );
    return;
  }
  const submittedName: unknown = response.req.body?.fullName;
  renderPage(config, response, 'invitation', {
    ...invitation,
    fullName: typeof submittedName === 'string' ? submittedName : invitation.fullName,
    description: describeInvitation(invitation),
    errors,
    passwordHint: NEW_PASSWORD_HINT,
    appLinkPath: INVITATION_LINK_PATH,
  });
}

function describeFormError(error: ApiError, { hasAccount }: InvitationPreview): FormErrors {
  if (error.code === 'course_full') {
    return { form: 'Course is full. Ask your tutor for a seat, then open this link again.' };
  }
  if (error.code === 'forbidden') return { form: 'Staff can open every course without enrolling.' };
  if (hasAccount) return describeSignInError(error);
  const { fullName, password } = error.details.fieldErrors ?? {};
  if (!fullName && !password) return { form: describeRequestError(error) };
  return {
    fullName:
      fullName === 'too_big'
        ? `Use at most ${FULL_NAME_MAX_LENGTH} characters.`
        : fullName && 'Enter your full name.',
    password: describeNewPasswordError(error),
  };
}

export function createInvitationPageErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const invitation: InvitationPreview | undefined = response.locals.invitation;
    const linkErrorCode = LINK_ERROR_CODES.find((code) => code === error.code);
    if (invitation && !linkErrorCode) {
      renderInvitationPage(config, response, invitation, describeFormError(error, invitation));
      return;
    }
    const code = linkErrorCode ?? (error.status >= 500 ? 'internal_error' : 'invitation_invalid');
    renderPage(config, response, 'unusable-invitation', UNUSABLE_LINK_TEXTS[code]);
  };
}
