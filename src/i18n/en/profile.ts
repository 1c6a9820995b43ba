export const profile = {
  title: 'Profile',
  errorTitle: 'Your profile didn’t load',
  role: {
    staff: 'Institute staff',
    fashion: 'Fashion student',
    interior: 'Interior student',
    both: 'Fashion and interior student',
  },
  stats: {
    courses: 'Courses',
    modules: 'Modules',
    completedModules: '{{count}} done',
    grades: 'Grades',
  },
  downloads: 'Downloads',
  noDownloads: 'None yet',
  appearance: {
    title: 'Appearance',
    hint: 'System follows your phone’s light or dark setting.',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    description:
      'Saved courses and drafts are removed from this phone. Your account stays as it is.',
    unsentEdits_one: '1 change hasn’t been sent and will be lost.',
    unsentEdits_other: '{{count}} changes haven’t been sent and will be lost.',
    unsentUploads_one: '1 upload hasn’t been sent and will be lost.',
    unsentUploads_other: '{{count}} uploads haven’t been sent and will be lost.',
    removeDownloads: 'Remove downloads',
    removeDownloadsHint: 'Frees {{size}}. If you keep them, only you can open them.',
    confirmWithLoss: 'Sign out anyway',
  },
} as const;
