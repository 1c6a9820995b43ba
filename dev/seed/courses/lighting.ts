import type { CourseSeed } from '../seed-types';

export const LIGHTING: CourseSeed = {
  title: 'Lighting Design',
  discipline: 'interior',
  level: 'advanced',
  description:
    'Calculate, specify and control light for homes and restaurants. For students who can already draw a plan and section to scale.',
  durationWeeks: 10,
  intakeOffsetDays: 38,
  seatLimit: 12,
  published: true,
  coverFile: 'cover-lighting.jpg',
  modules: [
    {
      title: 'Measuring light',
      summary: 'Lumens, lux and beam angles',
      materials: [
        {
          type: 'text',
          title: 'Lumens, candelas and lux',
          file: 'lighting/lumens-candelas-and-lux.md',
        },
      ],
    },
    {
      title: 'Daylight',
      summary: 'Orientation, glazing and shade',
      materials: [
        {
          type: 'text',
          title: 'Measuring the daylight factor',
          file: 'lighting/measuring-the-daylight-factor.md',
        },
      ],
      milestone: { title: 'Daylight study', dueWeek: 3 },
    },
    {
      title: 'Sources and fittings',
      summary: 'Read a data sheet and control glare',
      materials: [
        { type: 'text', title: 'Reading a data sheet', file: 'lighting/reading-a-data-sheet.md' },
      ],
    },
    {
      title: 'Circuits and scenes',
      summary: 'Dimming, drivers and switching',
      materials: [{ type: 'text', title: 'Setting scenes', file: 'lighting/setting-scenes.md' }],
    },
    {
      title: 'The lighting plan',
      summary: 'Draw and schedule a small restaurant',
      materials: [
        { type: 'text', title: 'Restaurant brief', file: 'lighting/restaurant-brief.md' },
      ],
      milestone: { title: 'Restaurant lighting plan', dueWeek: 10 },
    },
  ],
};
