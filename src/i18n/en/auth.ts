import {
  RESET_LINK_LIFETIME_MINUTES,
  RESET_REQUESTED_MESSAGE,
} from '@server/features/recovery/recovery.rules';
import {
  BIO_MAX_LENGTH,
  FULL_NAME_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
} from '@server/features/users/users.rules';

export const auth = {
  headline: 'From first sketch to final portfolio.',
  tagline: 'Fashion and interior design courses that go wherever you work.',
  browseCourses: 'Browse courses',
  signIn: 'Sign in',
  register: 'Register',

  registerTitle: 'Create your account',
  registerToApply: 'Register first, then apply to',
  haveAccount: 'Already have an account?',
  fullName: 'Full name',
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  newPassword: 'New password',
  programmeInterest: 'Programme interest',
  phone: 'Phone (optional)',
  phonePlaceholder: 'Add a number',

  passwordChecklist: {
    minLength: `At least ${PASSWORD_MIN_LENGTH} characters`,
    digit: 'One digit',
    met: '{{requirement}}: done',
    unmet: '{{requirement}}: still needed',
  },
  fieldErrors: {
    fullName: {
      required: 'Enter your full name.',
      too_big: `Use at most ${FULL_NAME_MAX_LENGTH} characters.`,
      invalid: 'This name has a hidden character. Type it again.',
    },
    email: {
      required: 'Enter your email address.',
      too_big: 'This email address is too long.',
      invalid: 'Enter an email address like name@example.com.',
    },
    password: {
      required: 'Choose a password.',
      too_small: 'This password is too short.',
      too_big: `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
      invalid: 'This password needs a digit.',
    },
    currentPassword: {
      required: 'Enter your current password.',
      too_big: 'That isn’t your current password.',
    },
    bio: { too_big: `Use at most ${BIO_MAX_LENGTH} characters.` },
    phone: {
      too_small: 'This number is too short.',
      too_big: 'This number is too long.',
      invalid: 'Use digits, with spaces, dashes, brackets or a leading + if you like.',
    },
  },

  signInTitle: 'Welcome back',
  signInDescription: 'Sign in on the institute’s secure page to pick up where you left off.',
  expiredTitle: 'Please sign in again',
  expiredDescription: 'Your sign-in has expired.',
  workIsKept: 'Your work is kept on this phone: drafts, unsent changes and downloads.',
  removeAccount: {
    label: 'Remove from this phone',
    title: 'Remove this account from the phone?',
    description:
      'Its name, drafts, unsent changes and downloads are deleted from this phone. Nothing is deleted at the institute.',
    confirm: 'Remove account',
  },
  useAnotherAccount: 'Use another account',

  forgotPassword: 'Forgot password',
  forgot: {
    title: 'Reset your password',
    description: 'Enter your email and we’ll send you a link to choose a new one.',
    submit: 'Send reset link',
    sentTitle: 'Check your email',
    sentDescription: RESET_REQUESTED_MESSAGE,
    sentHint: `The link works once, for ${RESET_LINK_LIFETIME_MINUTES} minutes. If it isn’t in your inbox, look in your spam folder.`,
    changeEmail: 'Use another email',
  },
  reset: {
    title: 'Choose a new password',
    description: 'Every other device will be signed out.',
    account: 'For {{email}}',
    submit: 'Save password',
    saved: 'Password changed.',
    newLink: 'Get a new link',
    reset_link_expired: {
      title: 'This link has expired',
      description: `A reset link works for ${RESET_LINK_LIFETIME_MINUTES} minutes. Ask for a new one to carry on.`,
    },
    reset_link_invalid: {
      title: 'This link doesn’t work',
      description:
        'It has already been used, or part of it is missing. Ask for a new one to carry on.',
    },
  },
} as const;
