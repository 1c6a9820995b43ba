export const staff = {
  console: {
    sections: { courses: 'Courses', applications: 'Applications', portfolios: 'Portfolios' },
  },
  editor: {
    title: 'Course editor',
    sections: {
      details: 'Details',
      modules: 'Modules',
      milestones: 'Milestones',
      students: 'Students',
    },
  },
} as const;
