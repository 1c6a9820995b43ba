export const notifications = {
  title: 'Updates',
  bell_zero: 'Updates',
  bell_one: 'Updates, 1 unread',
  bell_other: 'Updates, {{count}} unread',
  unreadCount_zero: 'You’re up to date',
  unreadCount_one: '1 unread',
  unreadCount_other: '{{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  errorTitle: 'Your updates didn’t load',
  emptyTitle: 'No updates yet',
  emptyDescription: {
    student: 'Announcements, feedback, grades and changes to your courses will appear here.',
    staff: 'Hand-ins, questions and applications in the courses that you tutor will appear here.',
  },
  period: { today: 'Today', week: 'This week', earlier: 'Earlier' },
  badge: { new: 'New', updated: 'Updated' },
  unknownActor: 'Someone',
  unavailable: {
    deleted: 'No longer available',
    noAccess: 'You’re no longer on this course',
  },
  genericTitle: 'Something new in your course',
  enrollment: {
    enrollment_approved: 'You’re enrolled',
    enrollment_rejected: 'Your application wasn’t accepted',
    enrollment_withdrawn: 'The institute has withdrawn you',
  },
  application: {
    title: '{{name}} applied',
    status: {
      active: 'Approved',
      completed: 'Approved',
      rejected: 'Rejected',
      withdrawn: 'Withdrawn',
    },
  },
  grade: {
    grade_recorded: 'New grade for {{label}}',
    grade_corrected: 'Grade corrected for {{label}}',
    remarks_changed: 'New remarks on {{label}}',
    deleted: 'A grade was removed',
    value: 'Grade {{grade}}',
  },
  submission: {
    submission: '{{name}} handed in {{title}}',
    submission_reply: '{{name}} replied on {{title}}',
    feedback: 'Feedback on {{title}}',
    feedback_changed: 'Feedback on {{title}} changed',
    deleted: 'A hand-in was removed',
    version: 'Version {{version}}',
  },
  deadline: {
    title_one: '{{title}} moved',
    title_other: '{{count}} deadlines moved',
    change: '{{newDate}}, was {{oldDate}}',
  },
  material: {
    title: {
      added: '{{amount}} added',
      replaced: '{{amount}} replaced',
      removed: '{{amount}} removed',
    },
    change: {
      added: 'Added',
      replaced: 'Replaced with a new version',
      removed: 'Removed from the course',
    },
  },
  mail: {
    title: 'Email updates',
    hint: {
      student: 'Feedback, deadlines and announcements that you haven’t read here',
      staff: 'Replies that you haven’t read here',
    },
  },
} as const;
