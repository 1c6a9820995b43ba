import type { Config } from '../../config.ts';
import type { ApiError } from '../../http/api-error.ts';
import type { ErrorSender } from '../../http/error-handler.ts';
import type { FieldErrors } from '../../http/error.rules.ts';
import { renderPage } from '../../http/render-page.ts';
import { authorizationRequestSchema } from './oauth.schemas.ts';

type ErrorMessages = Partial<Record<'form' | 'email' | 'password', string>>;

const MESSAGES = {
  emailRequired: 'Enter your email address.',
  emailInvalid: 'Enter an email address like name@example.com.',
  passwordRequired: 'Enter your password.',
  credentialsInvalid: 'That email and password don’t match. Try again.',
  unexpected: 'We couldn’t sign you in just now. Please try again.',
};

function describeFieldErrors({ email, password }: FieldErrors): ErrorMessages {
  const messages: ErrorMessages = {};
  if (email) messages.email = email === 'required' ? MESSAGES.emailRequired : MESSAGES.emailInvalid;
  if (password) {
    messages.password =
      password === 'required' ? MESSAGES.passwordRequired : MESSAGES.credentialsInvalid;
  }
  return messages;
}

function describeSignInError({ code, details }: ApiError): ErrorMessages {
  if (details.fieldErrors) return describeFieldErrors(details.fieldErrors);
  if (code === 'invalid_credentials') return { password: MESSAGES.credentialsInvalid };
  if (code === 'rate_limited' && details.retryAfterSeconds) {
    const minuteCount = Math.ceil(details.retryAfterSeconds / 60);
    const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    return { form: `Too many sign-in attempts. Try again in ${delay}.` };
  }
  return { form: MESSAGES.unexpected };
}

/** Answers each error of /auth/authorize with a page. An invalid request is never redirected. */
export function createSignInErrorSender(config: Config): ErrorSender {
  return (response, error) => {
    const parameterNames = Object.keys(error.details.fieldErrors ?? {})
      .filter((name) => name in authorizationRequestSchema.shape)
      .join(', ');
    if (parameterNames) {
      renderPage(config, response, 'invalid-sign-in-request', { parameterNames });
      return;
    }

    const email: unknown = response.req.body?.email;
    renderPage(config, response, 'sign-in', {
      email: typeof email === 'string' ? email : '',
      errors: describeSignInError(error),
    });
  };
}
