export const schedule = {
  title: 'Schedule',
  subtitle: 'All your milestones',
  errorTitle: 'Your schedule didn’t load',
  sections: {
    overdue: 'Overdue',
    soon: 'Next 7 days',
    later: 'Later',
    nextDue: 'Next due',
    done: 'Done',
  },
  allDoneTitle: 'You’re all caught up',
  allDoneDescription: 'New milestones appear here as your tutors add them.',

  dayLabel_zero: '{{date}}, nothing due',
  dayLabel_one: '{{date}}, 1 milestone due',
  dayLabel_other: '{{date}}, {{count}} milestones due',
  nothingDue: 'Nothing is due on this day.',
  byTime: 'by\u00a0{{time}}',
  showAll: 'Show all',

  ticked: '“{{title}}” is done.',
  exportCalendar: 'Add to calendar',
  calendarUpdated_one: 'Your calendar now shows 1 milestone.',
  calendarUpdated_other: 'Your calendar now shows {{count}} milestones.',
  calendarDenied: 'Calendar access is off, so here is a file to import.',
  calendarName: 'Croquis milestones',

  reminders: {
    title: 'Milestone reminders',
    hint: 'The morning before each is due',
    blockedHint: 'Notifications are off in Settings',
    scheduled: 'Reminder the day before',
    notificationTitle: 'Due tomorrow: {{title}}',
    deniedTitle: 'Notifications are off',
    deniedDescription:
      'Croquis uses notifications only to remind you the day before a milestone. Turn them on in Settings to get reminders.',
    notNow: 'Not now',
  },
} as const;
