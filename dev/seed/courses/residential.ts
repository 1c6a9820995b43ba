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
        {
          type: 'video',
          title: 'From plan to finished room',
          file: 'video-interior.mp4',
          captionsFile: 'captions-interior.vtt',
          posterFile: 'poster-interior.jpg',
          chapters: [
            { startSeconds: 0, title: 'Draw the plan' },
            { startSeconds: 10, title: 'Gather the materials' },
            { startSeconds: 20, title: 'Layer the light' },
            { startSeconds: 30, title: 'Furnish the room' },
          ],
        },
        { type: 'pdf', title: 'Site survey field guide', file: 'site-survey-field-guide.pdf' },
        {
          type: 'text',
          title: 'Taking the client’s brief',
          file: 'residential/taking-the-clients-brief.md',
        },
      ],
      milestone: { title: 'Measured survey', dueWeek: 3 },
    },
    {
      title: 'Plans and circulation',
      summary: 'How people move through a home',
      materials: [
        {
          type: 'text',
          title: 'Routes before furniture',
          file: 'residential/routes-before-furniture.md',
        },
      ],
      milestone: { title: 'Layout options', dueWeek: 6 },
    },
    {
      title: 'Colour and light',
      summary: 'Schemes for day and night',
      materials: [
        { type: 'pdf', title: 'Colour and light workbook', file: 'colour-and-light-workbook.pdf' },
        {
          type: 'text',
          title: 'Testing paint in the room',
          file: 'residential/testing-paint-in-the-room.md',
        },
        {
          type: 'link',
          title: 'Colour rendering index',
          url: 'https://en.wikipedia.org/wiki/Color_rendering_index',
        },
      ],
    },
    {
      title: 'Furniture and scale',
      summary: 'Choose pieces that fit the room',
      materials: [
        {
          type: 'text',
          title: 'Arranging a seating group',
          file: 'residential/arranging-a-seating-group.md',
        },
      ],
    },
    {
      title: 'Kitchens and bathrooms',
      summary: 'Plan around water, heat and storage',
      materials: [
        {
          type: 'text',
          title: 'Planning a working kitchen',
          file: 'residential/planning-a-working-kitchen.md',
        },
      ],
      milestone: { title: 'Kitchen elevations', dueWeek: 14 },
    },
    {
      title: 'Soft furnishings',
      summary: 'Curtains, upholstery and rugs',
      materials: [
        {
          type: 'text',
          title: 'Measuring for curtains',
          file: 'residential/measuring-for-curtains.md',
        },
      ],
    },
    {
      title: 'Joinery and storage',
      summary: 'Draw shelves that a joiner can build',
      materials: [
        {
          type: 'text',
          title: 'Designing an alcove bookcase',
          file: 'residential/designing-an-alcove-bookcase.md',
        },
      ],
    },
    {
      title: 'Budgets and schedules',
      summary: 'Specify, cost and order',
      materials: [
        {
          type: 'text',
          title: 'Writing a furniture schedule',
          file: 'residential/writing-a-furniture-schedule.md',
        },
      ],
    },
    {
      title: 'The client presentation',
      summary: 'Explain the scheme and agree it',
      materials: [
        { type: 'text', title: 'Presenting a scheme', file: 'residential/presenting-a-scheme.md' },
        {
          type: 'link',
          title: 'Cooper Hewitt design museum',
          url: 'https://www.cooperhewitt.org/',
        },
      ],
      milestone: { title: 'Client presentation', dueWeek: 24 },
    },
  ],
  milestones: [
    {
      title: 'Showroom visit',
      dueWeek: 10,
      dueDay: 4,
      dueTime: '10:00',
      instructions: 'Meet at reception. Bring a sketchbook and a tape measure.',
    },
  ],
};
