import { DELETION_CONFIRMATION } from '@server/features/account/account.rules';

export const account = {
  password: {
    title: 'Change password',
    description: 'You’ll stay signed in on this phone, and be signed out everywhere else.',
    current: 'Current password',
  },
  privacyPolicy: 'Privacy policy',
  export: {
    title: 'Export my data',
    description: {
      student:
        'One ZIP file with your profile, enrollments, grades, notes and portfolio, and all the work in your projects.',
      staff: 'One ZIP file with your profile and your photo.',
    },
    fileName: 'My Croquis data',
    start: 'Export as ZIP',
    preparing: 'Preparing…',
    saving: 'Saving… {{size}}',
    failedEdit: 'A change wasn’t saved. Retry or discard it before you export.',
  },
  deletion: {
    title: 'Delete account',
    description: 'This can’t be undone. To keep a copy of anything, export your data first.',
    consequences: {
      profile: { title: 'Your profile is erased', subtitle: 'Name, email, phone, photo and bio' },
      work: { title: 'Your work is deleted', subtitle: 'Projects, hand-ins and your portfolio' },
      study: {
        title: 'You leave your courses',
        subtitle: 'Seats, progress, grades and notes all go',
      },
      phone: { title: 'This phone is cleared', subtitle: 'Downloads, drafts and unsent changes' },
      teaching: {
        title: 'Your courses stay',
        subtitle: 'So do the materials and grades that you added',
      },
    },
    confirmation: `Type ${DELETION_CONFIRMATION} to confirm`,
    confirmationError: `Type ${DELETION_CONFIRMATION} in capital letters.`,
    submit: 'Delete my account',
  },
} as const;
