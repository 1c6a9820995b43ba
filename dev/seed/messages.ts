interface QuestionSeed {
  firstName: string;
  materialTitle: string;
  position: number;
  quotation?: string;
  body: string;
  ageHours: number;
  reply?: string;
  isShared?: boolean;
}

interface AnnouncementSeed {
  body: string;
  ageHours: number;
  /** A first name. Without one, the announcement is for the whole course. */
  recipientName?: string;
  readerNames: string[];
}

export const QUESTIONS: QuestionSeed[] = [
  {
    firstName: 'Nia',
    materialTitle: 'Draping a cowl neck',
    position: 11,
    body: 'How heavy should the weight in the facing be?',
    ageHours: 120,
    reply:
      'About 3 g for silk. Cover a small curtain weight in the same cloth, so that it can’t mark the front.',
    isShared: true,
  },
  {
    firstName: 'Asha',
    materialTitle: 'Bias cutting handbook',
    position: 4,
    quotation: 'Leave the toile on the form overnight, then level the hem from the floor.',
    body: 'Is one night enough for a heavy crêpe?',
    ageHours: 21,
    reply:
      'Give it two, and clip a few pegs to the hem. Measure from the floor each morning until the figure stops changing.',
    isShared: true,
  },
  {
    firstName: 'Elena',
    materialTitle: 'Why bias garments grow',
    position: 0.2,
    quotation: 'Stay the neckline as soon as it is cut.',
    body: 'Is stay stitching enough for viscose, or should I use tape as well?',
    ageHours: 26,
  },
  {
    firstName: 'Tomás',
    materialTitle: 'Draping a cowl neck',
    position: 4,
    body: 'My fold falls to one side even though both shoulder pins are level. Is my bias off?',
    ageHours: 2,
  },
];

export const ANNOUNCEMENTS: AnnouncementSeed[] = [
  {
    body: 'The workroom is open until 21:00 on weekdays for the rest of the course. Please put your form back with its cover on.',
    ageHours: 220,
    readerNames: ['Asha', 'Elena', 'Linh', 'Nia', 'Sara', 'Tomás', 'Yuki'],
  },
  {
    body: 'A reminder about “Bodice block”. Please finish it as soon as you can, and tell me if you’re stuck.',
    ageHours: 48,
    recipientName: 'Rohan',
    readerNames: [],
  },
  {
    body: 'From Thursday we meet in Studio 4A. Bring your toile and a metre stick.',
    ageHours: 1,
    readerNames: ['Elena', 'Linh', 'Nia', 'Sara', 'Yuki'],
  },
];
