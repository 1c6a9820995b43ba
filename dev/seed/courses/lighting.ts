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
      milestone: { title: 'Daylight study', dueWeek: 3 },
    },
    { title: 'Sources and fittings', summary: 'Read a data sheet and control glare' },
    { title: 'Circuits and scenes', summary: 'Dimming, drivers and switching' },
    {
      title: 'The lighting plan',
      summary: 'Draw and schedule a small restaurant',
      milestone: { title: 'Restaurant lighting plan', dueWeek: 10 },
    },
  ],
};
