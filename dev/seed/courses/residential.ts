import type { CourseSeed } from '../seed-types';

export const RESIDENTIAL: CourseSeed = {
  title: 'Residential Interiors',
  discipline: 'interior',
  level: 'diploma',
  description: 'Plan, furnish and light a home, from the first survey to the client presentation.',
  durationWeeks: 24,
  intakeOffsetDays: 52,
  seatLimit: 8,
  published: true,
  coverFile: 'cover-living-room.jpg',
  modules: [
    {
      title: 'Surveying a room',
      summary: 'Measure, sketch and record',
      materials: [
        { type: 'video', title: 'From plan to finished room', file: 'video-interior.mp4' },
      ],
      milestone: { title: 'Measured survey', dueWeek: 3 },
    },
    {
      title: 'Plans and circulation',
      summary: 'How people move through a home',
      milestone: { title: 'Layout options', dueWeek: 6 },
    },
    {
      title: 'Colour and light',
      summary: 'Schemes for day and night',
      materials: [
        {
          type: 'link',
          title: 'Colour rendering index',
          url: 'https://en.wikipedia.org/wiki/Color_rendering_index',
        },
      ],
    },
    { title: 'Furniture and scale', summary: 'Choose pieces that fit the room' },
    {
      title: 'Kitchens and bathrooms',
      summary: 'Plan around water, heat and storage',
      milestone: { title: 'Kitchen elevations', dueWeek: 14 },
    },
    { title: 'Soft furnishings', summary: 'Curtains, upholstery and rugs' },
    { title: 'Joinery and storage', summary: 'Draw shelves that a joiner can build' },
    { title: 'Budgets and schedules', summary: 'Specify, cost and order' },
    {
      title: 'The client presentation',
      summary: 'Explain the scheme and agree it',
      materials: [
        {
          type: 'link',
          title: 'Cooper Hewitt design museum',
          url: 'https://www.cooperhewitt.org/',
        },
      ],
      milestone: { title: 'Client presentation', dueWeek: 24 },
    },
  ],
  milestones: [{ title: 'Showroom visit', dueWeek: 10 }],
};
