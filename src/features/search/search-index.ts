import { getNoteText } from '@/domain/note-passage';
import { foldText } from '@/domain/text-folding';
import type {
  ContentModule,
  CourseContent,
  Material,
  Note,
  Question,
} from '@/services/generated/api';
import { extractLessonText } from './lesson-text';
import { visitInSlices } from './visit-in-slices';

export interface IndexedText {
  /** The source of the result's passage. */
  text: string;
  /** `foldText(text)`, which a query is matched against. */
  foldedText: string;
  /** From this offset, `foldedText` repeats the next entry, which owns a match that starts there. */
  overlapOffset?: number;
}

export interface IndexedCue extends IndexedText {
  startSeconds: number;
}

export type SearchTarget = { courseTitle: string } & (
  | { kind: 'module'; module: ContentModule }
  | {
      kind: 'material';
      module: ContentModule;
      material: Material;
      pageNumber?: number;
      startSeconds?: number;
    }
  | { kind: 'note'; note: Note }
  | { kind: 'question'; question: Question }
);

export interface SearchEntry extends IndexedText {
  /** Empty for a PDF's page, a cue, a note and a question, which have no title of their own. */
  foldedTitle: string;
  target: SearchTarget;
}

interface IndexSources {
  contents: CourseContent[];
  notes: Note[];
  questions: Question[];
  loadPdfPages(fileKey: string): Promise<IndexedText[]>;
  loadCues(fileKey: string): Promise<IndexedCue[]>;
}

function createEntry(title: string, text: string, target: SearchTarget): SearchEntry {
  return { text, target, foldedTitle: foldText(title), foldedText: foldText(text) };
}

export async function buildSearchIndex(
  { contents, notes, questions, loadPdfPages, loadCues }: IndexSources,
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const entries = contents.flatMap(({ course, modules }) =>
    modules.map((module) =>
      createEntry(module.title, module.summary, {
        kind: 'module',
        module,
        courseTitle: course.title,
      }),
    ),
  );
  const materialTargets = contents.flatMap(({ course, modules }) =>
    modules.flatMap((module) =>
      module.materials.map((material) => ({
        kind: 'material' as const,
        module,
        material,
        courseTitle: course.title,
      })),
    ),
  );

  await visitInSlices(
    materialTargets,
    async (target) => {
      const { module, material, courseTitle } = target;
      const { type, title, body, fileKey, captionsKey } = material;
      entries.push(createEntry(title, body ? extractLessonText(body) : '', target));
      for (const { startSeconds, ...cue } of captionsKey ? await loadCues(captionsKey) : []) {
        entries.push({ ...cue, foldedTitle: '', target: { ...target, startSeconds } });
      }
      if (type !== 'pdf' || !fileKey) return;

      const pages = await loadPdfPages(fileKey);
      pages.forEach(({ text, foldedText }, index) => {
        entries.push({
          text,
          target: { kind: 'material', module, material, courseTitle, pageNumber: index + 1 },
          foldedTitle: '',
          foldedText,
        });
      });
    },
    signal,
  );

  for (const { course } of contents) {
    for (const note of notes.filter(({ courseId }) => courseId === course.id)) {
      entries.push(
        createEntry('', getNoteText(note), { kind: 'note', note, courseTitle: course.title }),
      );
    }
  }
  for (const question of questions) {
    const text = [question, ...question.comments].map(({ body }) => body).join('\n');
    entries.push(
      createEntry('', text, { kind: 'question', question, courseTitle: question.courseTitle }),
    );
  }
  return entries;
}

/** Returns the entries that hold every term: title matches, then phrase matches, then the others. */
export async function searchEntries(
  entries: SearchEntry[],
  terms: string[],
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const phrase = foldText(terms.join(' '));
  const titleMatches: SearchEntry[] = [];
  const phraseMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];

  await visitInSlices(
    entries,
    (entry) => {
      const { foldedTitle, foldedText, overlapOffset } = entry;
      if (!terms.every((term) => foldedText.includes(term) || foldedTitle.includes(term))) return;
      if (overlapOffset && terms.every((term) => foldedText.indexOf(term) >= overlapOffset)) return;
      if (terms.every((term) => foldedTitle.includes(term))) titleMatches.push(entry);
      else if (terms.length === 1 || foldedText.includes(phrase)) phraseMatches.push(entry);
      else otherMatches.push(entry);
    },
    signal,
  );
  return titleMatches.concat(phraseMatches, otherMatches);
}
