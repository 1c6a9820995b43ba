import { subDays } from 'date-fns/subDays';
import { createNoteAnchor } from '@/domain/note-anchor';
import { readData } from '@/services/api-client';
import type { CourseDetail } from '@/services/generated/api';
import type { HighlightRectangle } from '@server/features/notes/notes.rules';
import type { ApiUser } from '../api-user';
import { DRAPING } from './courses/draping';

interface StudySeed {
  materialTitle: string;
  /** Days since the last view, and since its notes were written. */
  ageDays: number;
  position: number;
  isFinished?: boolean;
  notes?: {
    position: number;
    body: string;
    quotation?: string;
    rectangles?: HighlightRectangle[];
  }[];
  checkedItemKeys?: string[];
}

const STUDIED_MATERIALS: StudySeed[] = [
  { materialTitle: 'Taping the form', ageDays: 33, position: 1, isFinished: true },
  {
    materialTitle: 'Blocking the calico',
    ageDays: 31,
    position: 1,
    isFinished: true,
    notes: [{ position: 0.2, body: 'Tear the selvedge off before pressing.' }],
  },
  { materialTitle: 'Reading a woven cloth', ageDays: 29, position: 1, isFinished: true },
  { materialTitle: 'Draping the bodice', ageDays: 19, position: 1, isFinished: true },
  {
    materialTitle: 'Why bias garments grow',
    ageDays: 6,
    position: 1,
    isFinished: true,
    notes: [
      {
        position: 0.96,
        quotation: 'Afterwards, store the garment flat. On a hanger it will go on growing.',
        body: '',
      },
    ],
    checkedItemKeys: [
      'cut the side seams with a 3 cm allowance',
      'tack them by hand, and leave the thread ends loose',
    ],
  },
  {
    materialTitle: 'Bias cutting handbook',
    ageDays: 3,
    position: 3,
    notes: [
      { position: 3, body: 'Chalk the bias line before lifting the cloth.' },
      {
        position: 4,
        quotation: 'Leave the toile on the form overnight, then level the hem from the floor.',
        rectangles: [{ pageNumber: 4, left: 66, bottom: 181.5, right: 372.5, top: 193.2 }],
        body: '',
      },
      { position: 5, body: 'Ask in class how wide the seams should be for silk crêpe.' },
    ],
  },
  {
    materialTitle: 'Draping a cowl neck',
    ageDays: 1,
    position: 14,
    notes: [
      { position: 4, body: 'Pin both shoulders first, then let the fold fall. Do not pull.' },
      { position: 11, body: 'A small weight inside the facing keeps the cowl centred.' },
    ],
  },
];

/** Gives a student of the draping course positions, notes and checked items in it. */
export async function seedStudy({ api }: ApiUser, courses: CourseDetail[]): Promise<void> {
  const course = courses.find(({ title }) => title === DRAPING.title);
  if (!course) throw new Error(`courses has no course with title "${DRAPING.title}"`);
  const params = { path: { id: course.id } };
  const { modules } = await readData(api.GET('/courses/{id}/content', { params }));
  const materials = modules.flatMap((module) => module.materials);

  for (const seed of STUDIED_MATERIALS) {
    const { materialTitle, ageDays, notes = [], checkedItemKeys = [], ...view } = seed;
    const material = materials.find(({ title }) => title === materialTitle);
    if (!material) throw new Error(`course has no material with title "${materialTitle}"`);
    const viewedAt = subDays(new Date(), ageDays).toISOString();
    await api.PUT('/materials/{id}/position', {
      params: { path: { id: material.id } },
      body: { ...view, viewedAt },
    });
    for (const { position, rectangles, ...texts } of notes) {
      const { fileKey } = material;
      const highlight = fileKey && rectangles ? { fileKey, rectangles } : null;
      const anchor = createNoteAnchor(material.type, position);
      await api.POST('/courses/{id}/notes', {
        params,
        body: {
          materialId: material.id,
          materialTitle,
          ...anchor,
          ...texts,
          highlight,
          createdAt: viewedAt,
        },
      });
    }
    for (const itemKey of checkedItemKeys) {
      await api.PUT('/materials/{id}/checkbox-state', {
        params: { path: { id: material.id } },
        body: { itemKey, isChecked: true },
      });
    }
  }
}
