import {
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
  haveAccount: 'Already have an account?',
  fullName: 'Full name',
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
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
    phone: {
      too_small: 'This number is too short.',
      too_big: 'This number is too long.',
      invalid: 'Use digits, with spaces, dashes, brackets or a leading + if you like.',
    },
  },

  signInTitle: 'Welcome back',
  signInDescription: 'Sign in on the institute’s secure page to pick up where you left off.',
  expiredTitle: 'Please sign in again',
  expiredDescription: 'Your sign-in as {{email}} has expired.',
  workIsKept: 'Your work is kept on this phone: drafts, unsent changes and downloads.',
  useAnotherAccount: 'Use another account',
} as const;
